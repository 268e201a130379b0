import {toLocalDate, type LocalDate} from '@helpers/localDate';
import type {TimeInterval} from '@modules/monitoring/types/TimeInterval';
import {HOURS_OF_DAY} from '../hours';

const HOUR_MS = 3_600_000;

/**
 * Returns the monitored milliseconds of each local hour, for the dates that have
 * any. An hour that daylight saving time repeats holds both occurrences.
 */
export function sumMonitoredHours(
  intervals: readonly TimeInterval[],
): Map<LocalDate, number[]> {
  const durationsByDate = new Map<LocalDate, number[]>();
  for (const {startMs, endMs} of intervals) {
    let cursorMs = startMs;
    while (cursorMs < endMs) {
      const time = new Date(cursorMs);
      const date = toLocalDate(time);
      const hour = time.getHours();
      const segmentEndMs = Math.min(endMs, getNextHourMs(time));
      const durationsMs =
        durationsByDate.get(date) ?? HOURS_OF_DAY.map(() => 0);
      durationsMs[hour] = (durationsMs[hour] ?? 0) + segmentEndMs - cursorMs;
      durationsByDate.set(date, durationsMs);
      cursorMs = segmentEndMs;
    }
  }
  return durationsByDate;
}

/** Date.setHours is avoided, because it is ambiguous in a repeated hour. */
function getNextHourMs(time: Date): number {
  const elapsedMs =
    (time.getMinutes() * 60 + time.getSeconds()) * 1000 +
    time.getMilliseconds();
  return time.getTime() - elapsedMs + HOUR_MS;
}
