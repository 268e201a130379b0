import {sumBy} from '@helpers/sumBy';
import type {TimeInterval} from '../types/TimeInterval';

export function sumIntervalsMs(intervals: readonly TimeInterval[]): number {
  return sumBy(intervals, ({startMs, endMs}) => endMs - startMs);
}
