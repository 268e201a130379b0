import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import {useAppTheme} from '@hooks/useAppTheme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 0.6, transform: [{scale: 0.55}]},
    to: {opacity: 0, transform: [{scale: 1.25}]},
  },
  animationDuration: 1200,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

export function RecordingPulse() {
  const backgroundColor = useAppTheme().foreground.error;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container}>
      <Animated.View
        style={[
          styles.halo,
          {backgroundColor},
          isFocused && !isMotionReduced && PULSE_ANIMATION,
        ]}
      />
      <View style={[styles.dot, {backgroundColor}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {position: 'absolute', inset: 0, borderRadius: 9, opacity: 0.3},
  dot: {width: 10, height: 10, borderRadius: 5},
});
