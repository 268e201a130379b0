import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '@components/AppText';
import {useAppTheme} from '@hooks/useAppTheme';

const SIZE = 128;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH};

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
  const {background, foreground} = useAppTheme();
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} fill="none">
          <Circle {...RING} stroke={background.tonal} />
          <Circle
            {...RING}
            stroke={foreground.brand}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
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
  // A circle's stroke starts at three o'clock.
  ring: {position: 'absolute', inset: 0, transform: [{rotate: '-90deg'}]},
  unit: {marginTop: -4},
});
