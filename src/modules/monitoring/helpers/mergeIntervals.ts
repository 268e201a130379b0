import type {TimeInterval} from '../types/TimeInterval';

/** Returns the union of `intervals` within `bounds`, in ascending order. */
export function mergeIntervals(
  intervals: readonly TimeInterval[],
  bounds: TimeInterval,
): TimeInterval[] {
  const sortedIntervals = intervals
    .map(({startMs, endMs}) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({startMs, endMs}) => endMs > startMs)
    .sort((first, second) => first.startMs - second.startMs);

  const merged: TimeInterval[] = [];
  for (const interval of sortedIntervals) {
    const previous = merged.at(-1);
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      merged.push(interval);
    }
  }
  return merged;
}
