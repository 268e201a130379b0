import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

const EASING = Easing.bezier(0.2, 0, 0, 1);

interface TransitionOptions {
  durationMs: number;
  /** Starts at 0 and animates to 1 even if `isOn` is true from the start. */
  animatesOnMount?: boolean;
  /** Must be stable. Called when the value has returned to 0. */
  onReachZero?: () => void;
}

/** Returns a value that moves to 1 while `isOn` and to 0 otherwise. */
export function useTransitionProgress(
  isOn: boolean,
  {durationMs, animatesOnMount = false, onReachZero}: TransitionOptions,
): Animated.Value {
  const [progress] = useState(
    () => new Animated.Value(isOn && !animatesOnMount ? 1 : 0),
  );
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isOn ? 1 : 0,
      duration: isMotionReduced ? 0 : durationMs,
      easing: EASING,
      useNativeDriver: true,
    });
    animation.start(({finished}) => {
      if (finished && !isOn) {
        onReachZero?.();
      }
    });
    return () => animation.stop();
  }, [durationMs, isMotionReduced, isOn, onReachZero, progress]);

  return progress;
}
