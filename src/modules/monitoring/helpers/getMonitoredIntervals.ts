import type {MonitoringSession} from '../types/MonitoringSession';
import type {TimeInterval} from '../types/TimeInterval';

/** Returns the span from the session's start to `endedAt`, minus its pauses. */
export function getMonitoredIntervals(
  session: MonitoringSession,
  endedAt: string,
): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let startMs = Date.parse(session.startedAt);
  for (const pause of session.pauseIntervals) {
    intervals.push({startMs, endMs: Date.parse(pause.startedAt)});
    startMs = Date.parse(pause.endedAt ?? endedAt);
  }
  intervals.push({startMs, endMs: Date.parse(endedAt)});
  return intervals.filter(interval => interval.endMs > interval.startMs);
}
