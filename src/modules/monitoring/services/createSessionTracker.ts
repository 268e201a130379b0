import {appendBounded} from '@helpers/appendBounded';
import {toIsoTimestamp} from '@helpers/toIsoTimestamp';
import type {Settings} from '@modules/settings/types/Settings';
import {calculateLeqDb} from '../helpers/levelStatistics';
import type {PauseReason, StopReason} from '../types/MonitoringSession';
import type {LiveReading} from '../types/MonitoringStatus';
import type {TimedLevel} from '../types/TimeInterval';
import type {Capture} from './createCapture';
import {
  createIncidentTracker,
  type IncidentTracker,
} from './createIncidentTracker';
import type {SessionJournal} from './createSessionJournal';
import {createSessionMeter, MAX_LEVEL_GAP_MS} from './createSessionMeter';

const CHECKPOINT_INTERVAL_MS = 1000;
/** More than 60 s, which covers the live graph and the longest hang time. */
const RETAINED_LEVEL_COUNT = 700;

/** Turns the levels of one session into incidents and checkpoints. */
export interface SessionTracker {
  /** Returns null for digital silence and for a level in an ignored period. */
  addLevel(level: TimedLevel, capture: Capture): LiveReading | null;
  /** Neither levels nor pre-roll are taken from before `timeMs`. */
  ignoreUntil(timeMs: number): void;
  /** Saves the open incident, with no audio after `latestAudioMs`. */
  closeIncident(latestAudioMs?: number): void;
  /** The next level ends the pause. */
  pause(reason: PauseReason): void;
  stop(stopTimeMs: number, stopReason: StopReason): void;
  getOpenIncidentStartMs(): number | null;
  hasQualifyingIncident(): boolean;
  getMonitoredUntilMs(): number;
  /** Returns the time before which levels are ignored. */
  getEarliestLevelMs(): number;
  /** Returns the time since the last loud level, or 0 during an incident. */
  getQuietMs(): number;
}

interface Dependencies {
  journal: SessionJournal;
  getSettings(): Settings;
}

export function createSessionTracker(
  startMs: number,
  {journal, getSettings}: Dependencies,
): SessionTracker {
  const meter = createSessionMeter(startMs);
  const recentLevels: TimedLevel[] = [];
  const getRecentLevels = () => recentLevels;
  let incidentTracker: IncidentTracker | null = null;
  let earliestAudioMs = startMs;
  let lastLevelEndMs = startMs;
  let lastLoudMs = startMs;
  let lastCheckpointMs = startMs;

  function getOpenIncidentStartMs(): number | null {
    return incidentTracker?.getOpenIncidentStartMs() ?? null;
  }

  function saveCheckpoint() {
    lastCheckpointMs = lastLevelEndMs;
    const state = getOpenIncidentStartMs() === null ? 'listening' : 'recording';
    journal.saveProgress(
      meter.getOpenSession(state),
      toIsoTimestamp(meter.getMonitoredUntilMs()),
      incidentTracker?.createOpenDraft() ?? null,
    );
  }

  function closeIncident(latestAudioMs?: number) {
    const draft = incidentTracker?.createOpenDraft(latestAudioMs);
    incidentTracker = null;
    if (draft) {
      journal.saveIncident(draft);
      saveCheckpoint();
    }
  }

  function detectIncidents(level: TimedLevel, capture: Capture) {
    incidentTracker ??= createIncidentTracker({
      sessionId: meter.sessionId,
      capture,
      earliestAudioMs,
      recentLevels,
      getSettings,
    });
    const hadQualifyingIncident = incidentTracker.hasQualifyingIncident();
    const endedDraft = incidentTracker.addLevel(level);
    if (endedDraft) {
      journal.saveIncident(endedDraft);
    }
    if (
      incidentTracker.hasQualifyingIncident() !== hadQualifyingIncident ||
      level.endMs - lastCheckpointMs >= CHECKPOINT_INTERVAL_MS
    ) {
      saveCheckpoint();
    }
  }

  saveCheckpoint();

  return {
    addLevel(level, capture) {
      const gapMs = level.startMs - lastLevelEndMs;
      if (gapMs < 0 || gapMs > MAX_LEVEL_GAP_MS) {
        closeIncident();
      }
      if (gapMs < 0 || level.startMs < earliestAudioMs) {
        return null;
      }
      lastLevelEndMs = level.endMs;
      appendBounded(recentLevels, level, RETAINED_LEVEL_COUNT);
      if (level.isDigitalSilence) {
        detectIncidents(level, capture);
        return null;
      }
      meter.addLevel(level);
      if (level.levelDb >= getSettings().thresholdDb) {
        lastLoudMs = level.endMs;
      }
      detectIncidents(level, capture);
      const statistics = meter.getStatistics();
      return {
        latestLevel: level,
        leqDb: calculateLeqDb(statistics),
        peakDb: statistics.peakDb,
        getRecentLevels,
      };
    },
    ignoreUntil(timeMs) {
      earliestAudioMs = timeMs;
    },
    closeIncident,
    pause(reason) {
      closeIncident();
      meter.beginPause(reason);
      saveCheckpoint();
    },
    stop(stopTimeMs, stopReason) {
      closeIncident();
      journal.saveStoppedSession(meter.stop(stopTimeMs, stopReason));
    },
    getOpenIncidentStartMs,
    hasQualifyingIncident: () =>
      incidentTracker?.hasQualifyingIncident() ?? false,
    getMonitoredUntilMs: meter.getMonitoredUntilMs,
    getEarliestLevelMs: () => Math.max(lastLevelEndMs, earliestAudioMs),
    getQuietMs: () =>
      getOpenIncidentStartMs() === null
        ? meter.getMonitoredUntilMs() - lastLoudMs
        : 0,
  };
}
