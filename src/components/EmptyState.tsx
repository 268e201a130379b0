import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConcentricIcon} from './ConcentricIcon';
import type {IconName} from './Icon';
import {IllustratedMessage} from './IllustratedMessage';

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
      <IllustratedMessage
        illustration={<ConcentricIcon name={icon} tone={tone} />}
        title={title}
        description={description}
      />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 16,
  },
});
