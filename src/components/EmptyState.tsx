import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {ConcentricIcon} from './ConcentricIcon';
import type {IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: 'brand' | 'error';
  title: string;
  description: string;
  action?: ReactNode;
}

/** Centres itself in the free height of its parent. */
export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <ConcentricIcon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" isCentered>
          {description}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  text: {alignSelf: 'stretch', gap: 8},
});
