import {generateId} from '@helpers/generateId';
import {toIsoTimestamp} from '@helpers/toIsoTimestamp';
import {
  addToStatistics,
  calculateLeqDb,
  EMPTY_STATISTICS,
  type LevelStatistics,
} from '../helpers/levelStatistics';
import {stopSession} from '../helpers/stopSession';
import type {
  MonitoringSession,
  PauseInterval,
  PauseReason,
  StopReason,
} from '../types/MonitoringSession';
import type {TimedLevel} from '../types/TimeInterval';

/** A longer gap between levels is not monitored time, and ends an incident. */
export const MAX_LEVEL_GAP_MS = 1000;

/** Accumulates a session's Leq, peak and pauses. */
export interface SessionMeter {
  readonly sessionId: string;
  /** Ends the open pause, if any. */
  addLevel(level: TimedLevel): void;
  /** The pause starts at the end of the last level. */
  beginPause(reason: PauseReason): void;
  /** Returns the end of the last level, or the session's start. */
  getMonitoredUntilMs(): number;
  getStatistics(): LevelStatistics;
  getOpenSession(state: 'listening' | 'recording'): MonitoringSession;
  stop(stopTimeMs: number, stopReason: StopReason): MonitoringSession;
}

export function createSessionMeter(startMs: number): SessionMeter {
  const sessionId = generateId();
  const startedAt = toIsoTimestamp(startMs);
  const endedPauses: PauseInterval[] = [];
  let openPause: PauseInterval | null = null;
  let statistics = EMPTY_STATISTICS;
  let monitoredUntilMs = startMs;

  function beginPause(reason: PauseReason) {
    openPause = {
      startedAt: toIsoTimestamp(monitoredUntilMs),
      endedAt: null,
      reason,
    };
  }

  function beginPauseAfterGap(timeMs: number) {
    if (!openPause && timeMs - monitoredUntilMs > MAX_LEVEL_GAP_MS) {
      beginPause('noSignal');
    }
  }

  function getOpenSession(state: 'listening' | 'recording'): MonitoringSession {
    const hasSamples = statistics.sampleCount > 0;
    return {
      id: sessionId,
      startedAt,
      endedAt: null,
      state,
      leqDb: hasSamples ? calculateLeqDb(statistics) : null,
      peakDb: hasSamples ? statistics.peakDb : null,
      sampleCount: statistics.sampleCount,
      energySum: statistics.energySum,
      stopReason: null,
      pauseIntervals: endedPauses.concat(openPause ?? []),
    };
  }

  return {
    sessionId,
    addLevel(level) {
      beginPauseAfterGap(level.startMs);
      if (openPause) {
        endedPauses.push({
          ...openPause,
          endedAt: toIsoTimestamp(level.startMs),
        });
        openPause = null;
      }
      statistics = addToStatistics(statistics, level.levelDb);
      monitoredUntilMs = level.endMs;
    },
    beginPause,
    getMonitoredUntilMs: () => monitoredUntilMs,
    getStatistics: () => statistics,
    getOpenSession,
    stop(stopTimeMs, stopReason) {
      beginPauseAfterGap(stopTimeMs);
      const endedAt = toIsoTimestamp(Math.max(stopTimeMs, monitoredUntilMs));
      return stopSession(getOpenSession('listening'), endedAt, stopReason);
    },
  };
}
