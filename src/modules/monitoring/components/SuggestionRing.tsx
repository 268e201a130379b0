import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {ProgressRing} from '@components/ProgressRing';

const SIZE = 128;
const STROKE_WIDTH = 8;

interface SuggestionRingProps {
  /** From 0 to 1. */
  progress: number;
  value: string;
  unit?: string;
  accessibilityLabel: string;
}

export function SuggestionRing({
  progress,
  value,
  unit,
  accessibilityLabel,
}: SuggestionRingProps) {
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={styles.container}>
      <ProgressRing
        progress={progress}
        size={SIZE}
        strokeWidth={STROKE_WIDTH}
      />
      <AppText variant="displaySmall" isTabular>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant="unit" tone="secondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: {marginTop: -4},
});
