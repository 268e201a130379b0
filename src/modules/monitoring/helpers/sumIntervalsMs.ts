import type {TimeInterval} from '../types/TimeInterval';

export function sumIntervalsMs(intervals: readonly TimeInterval[]): number {
  return intervals.reduce((sum, {startMs, endMs}) => sum + endMs - startMs, 0);
}
