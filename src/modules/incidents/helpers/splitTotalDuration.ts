import {formatTimer} from '@helpers/formatTimer';

interface TotalDuration {
  value: string;
  unit: 'seconds' | 'minutes' | 'hours';
}

/** Returns a value short enough for a figure, and its unit: 42 s, 6:12 min, 25 min, 1:05 h. */
export function splitTotalDuration(durationMs: number): TotalDuration {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds < 60) {
    return {value: String(totalSeconds), unit: 'seconds'};
  }
  if (totalSeconds < 600) {
    return {value: formatTimer(totalSeconds * 1000), unit: 'minutes'};
  }
  const totalMinutes = Math.round(totalSeconds / 60);
  if (totalMinutes < 60) {
    return {value: String(totalMinutes), unit: 'minutes'};
  }
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return {value: `${Math.floor(totalMinutes / 60)}:${minutes}`, unit: 'hours'};
}
