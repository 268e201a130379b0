import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

interface IllustratedMessageProps {
  illustration: ReactNode;
  title: string;
  description: string;
}

export function IllustratedMessage({
  illustration,
  title,
  description,
}: IllustratedMessageProps) {
  return (
    <View style={styles.message}>
      {illustration}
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
  message: {alignSelf: 'stretch', gap: 8, padding: 8},
  title: {marginTop: 10},
});
