import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useAppTheme} from '@hooks/useAppTheme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
}

/** Decorative. It is centred on its parent and takes no space there. */
export function ProgressRing({progress, size, strokeWidth}: ProgressRingProps) {
  const {background} = useAppTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: size / 2, cy: size / 2, r: radius, strokeWidth};

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size} fill="none" style={styles.svg}>
        <Circle {...circle} stroke={background.tonal} />
        <Circle
          {...circle}
          stroke={background.brand}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - progress)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    // A circle's stroke starts at three o'clock.
    transform: [{rotate: '-90deg'}],
  },
  svg: {flexShrink: 0},
});
