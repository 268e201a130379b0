import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';

interface SuggestionMessageProps {
  /** The countdown, the suggested level or an icon. */
  figure: ReactNode;
  title: string;
  description: string;
}

export function SuggestionMessage({
  figure,
  title,
  description,
}: SuggestionMessageProps) {
  return (
    <View style={styles.message}>
      {figure}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodySmall" tone="secondary" isCentered>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {gap: 6, paddingHorizontal: 8, paddingVertical: 8},
  title: {marginTop: 10},
});
