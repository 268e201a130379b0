import {clamp} from '@helpers/clamp';
import {findTailIndex} from '@helpers/findTailIndex';
import {generateId} from '@helpers/generateId';
import {toIsoTimestamp} from '@helpers/toIsoTimestamp';
import type {Settings} from '@modules/settings/types/Settings';
import {
  advanceDetector,
  getQualifyingIncident,
  INITIAL_DETECTOR_STATE,
  type DetectedIncident,
} from '../helpers/detector';
import type {IncidentDraft} from '../types/Checkpoint';
import type {TimedLevel} from '../types/TimeInterval';
import type {Capture} from './createCapture';
import {createIncidentMeter, type IncidentMeter} from './createIncidentMeter';

const PRE_ROLL_MS = 2000;
const POST_ROLL_MS = 1000;

interface TrackedIncident {
  id: string;
  startMs: number;
  meter: IncidentMeter;
  /** Set when the incident continues one that was split. */
  startFrameIndex: number | null;
}

/** Runs the detector over one uninterrupted stretch of a capture. */
export interface IncidentTracker {
  /** Returns the incident that `level` ended, if any. */
  addLevel(level: TimedLevel): IncidentDraft | null;
  /** Returns null while no incident is open. */
  getOpenIncidentStartMs(): number | null;
  hasQualifyingIncident(): boolean;
  /** Returns the open incident as if it ended now, with no audio after `latestAudioMs`. */
  createOpenDraft(latestAudioMs?: number): IncidentDraft | null;
}

interface Dependencies {
  sessionId: string;
  capture: Capture;
  /** No pre-roll reaches before this time. */
  earliestAudioMs: number;
  /** Must cover the hang time and end with the level that is being added. */
  recentLevels: readonly TimedLevel[];
  getSettings(): Settings;
}

export function createIncidentTracker({
  sessionId,
  capture,
  earliestAudioMs,
  recentLevels,
  getSettings,
}: Dependencies): IncidentTracker {
  let state = INITIAL_DETECTOR_STATE;
  let tracked: TrackedIncident | null = null;

  function createDraft(
    {startMs, endMs, thresholdDb, calibrationOffsetDb}: DetectedIncident,
    {id, meter, startFrameIndex}: TrackedIncident,
    clipEndMs: number,
  ): IncidentDraft {
    const {peakDb, leqDb, levelSamples} = meter.getMeasurement();
    const endedAt = toIsoTimestamp(endMs);
    return {
      incident: {
        id,
        sessionId,
        startedAt: toIsoTimestamp(startMs),
        endedAt,
        durationMs: endMs - startMs,
        peakDb,
        leqDb,
        thresholdDb,
        calibrationOffsetDb,
        audioUri: null,
        audioDeleted: false,
        audioUnavailableReason: 'pending',
        preRollMs: 0,
        clipDurationMs: 0,
        tagIds: [],
        note: '',
        updatedAt: endedAt,
      },
      levelSamples,
      clipRange: capture.locateClip({
        incidentStartMs: startMs,
        preRollMs: clamp(startMs - earliestAudioMs, 0, PRE_ROLL_MS),
        endMs: clipEndMs,
        startFrameIndex,
      }),
    };
  }

  /** Quiet levels join the incident only once a loud one follows them. */
  function measureLevelsUntil(endMs: number, meter: IncidentMeter) {
    const measuredEndMs = meter.getEndMs();
    if (endMs > measuredEndMs) {
      recentLevels
        .slice(
          findTailIndex(recentLevels, level => level.endMs > measuredEndMs),
        )
        .forEach(meter.addLevel);
    }
  }

  return {
    addLevel(level) {
      const step = advanceDetector(state, level, getSettings());
      state = step.state;
      const openIncident = state.phase === 'recording' ? state.incident : null;

      let endedDraft: IncidentDraft | null = null;
      if (step.endedIncident && tracked) {
        const {endMs} = step.endedIncident;
        const clipEndMs = openIncident
          ? Math.max(endMs, openIncident.startMs - PRE_ROLL_MS)
          : endMs + POST_ROLL_MS;
        endedDraft = createDraft(step.endedIncident, tracked, clipEndMs);
      }
      if (openIncident?.startMs !== tracked?.startMs) {
        tracked = null;
      }
      if (openIncident) {
        tracked ??= {
          id: generateId(),
          startMs: openIncident.startMs,
          meter: createIncidentMeter(openIncident.startMs),
          startFrameIndex: endedDraft?.clipRange.endFrameIndex ?? null,
        };
        measureLevelsUntil(openIncident.endMs, tracked.meter);
      }
      return endedDraft;
    },
    getOpenIncidentStartMs: () =>
      state.phase === 'recording' ? state.incident.startMs : null,
    hasQualifyingIncident: () =>
      getQualifyingIncident(state, getSettings()) !== null,
    createOpenDraft(latestAudioMs = Infinity) {
      const incident = getQualifyingIncident(state, getSettings());
      if (!incident || !tracked) {
        return null;
      }
      const {endMs} = incident;
      const clipEndMs = clamp(latestAudioMs, endMs, endMs + POST_ROLL_MS);
      return createDraft(incident, tracked, clipEndMs);
    },
  };
}
