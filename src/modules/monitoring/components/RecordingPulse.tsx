import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {useReducedMotion} from '@hooks/useReducedMotion';

const PULSE_DURATION_MS = 1200;

export function RecordingPulse() {
  const backgroundColor = useAppTheme().foreground.error;
  const isMotionReduced = useReducedMotion();
  const isPulsing = useIsFocused() && !isMotionReduced;
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    // A natively driven loop costs no work on the JS thread.
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.ease),
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.reset();
  }, [isPulsing, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.6, 0],
  });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.55, 1.45],
  });
  return (
    <View style={styles.container}>
      <View style={[styles.halo, {backgroundColor}]} />
      {isPulsing && (
        <Animated.View
          style={[
            styles.halo,
            {backgroundColor, opacity, transform: [{scale}]},
          ]}
        />
      )}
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
  halo: {position: 'absolute', inset: 0, borderRadius: 9, opacity: 0.22},
  dot: {width: 10, height: 10, borderRadius: 5},
});
