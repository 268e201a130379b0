import {getTimeZone} from 'react-native-localize';
import type {Clock} from '../Clock';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    getTimeZone,
    startInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    },
  };
}
