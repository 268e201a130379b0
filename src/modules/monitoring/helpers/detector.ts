import type {Settings} from '@modules/settings/types/Settings';
import type {TimedLevel} from '../types/TimeInterval';

const TRIGGER_SAMPLE_COUNT = 3;
const TRIGGER_IMPULSE_COUNT = 3;
const IMPULSE_WINDOW_MS = 3000;

/** The start of a threshold exceedance, with the settings in force then. */
interface Onset {
  startMs: number;
  thresholdDb: number;
  calibrationOffsetDb: number;
}

export interface DetectedIncident extends Onset {
  /** The end of the last loud sample. */
  endMs: number;
}

export type DetectorState =
  | {
      phase: 'listening';
      /** The exceedances that can still be part of a trigger, oldest first. */
      onsets: readonly Onset[];
      consecutiveLoudCount: number;
    }
  | {phase: 'recording'; incident: DetectedIncident};

export interface DetectorStep {
  state: DetectorState;
  /**
   * An incident that ended at this sample and is long enough to keep. If `state`
   * is still recording, the incident was split.
   */
  endedIncident: DetectedIncident | null;
}

export const INITIAL_DETECTOR_STATE: DetectorState = {
  phase: 'listening',
  onsets: [],
  consecutiveLoudCount: 0,
};

export function advanceDetector(
  state: DetectorState,
  level: TimedLevel,
  settings: Settings,
): DetectorStep {
  return state.phase === 'listening'
    ? {state: advanceListening(state, level, settings), endedIncident: null}
    : advanceRecording(state, level, settings);
}

/** Returns the open incident if it would be kept were it to end now. */
export function getQualifyingIncident(
  state: DetectorState,
  {minEventMs}: Settings,
): DetectedIncident | null {
  if (state.phase !== 'recording') {
    return null;
  }
  const {startMs, endMs} = state.incident;
  return endMs - startMs >= minEventMs ? state.incident : null;
}

function advanceListening(
  state: Extract<DetectorState, {phase: 'listening'}>,
  level: TimedLevel,
  settings: Settings,
): DetectorState {
  if (level.levelDb < settings.thresholdDb) {
    return state.consecutiveLoudCount === 0
      ? state
      : {...state, consecutiveLoudCount: 0};
  }

  const consecutiveLoudCount = state.consecutiveLoudCount + 1;
  const onsets =
    consecutiveLoudCount === 1
      ? [...state.onsets, createOnset(level, settings)].filter(
          ({startMs}) => level.startMs - startMs <= IMPULSE_WINDOW_MS,
        )
      : state.onsets;
  const trigger = findTrigger(onsets, consecutiveLoudCount, settings);
  return trigger
    ? {phase: 'recording', incident: {...trigger, endMs: level.endMs}}
    : {phase: 'listening', onsets, consecutiveLoudCount};
}

function findTrigger(
  onsets: readonly Onset[],
  consecutiveLoudCount: number,
  {isImpulseDetectionEnabled}: Settings,
): Onset | undefined {
  if (isImpulseDetectionEnabled && onsets.length >= TRIGGER_IMPULSE_COUNT) {
    return onsets.at(-TRIGGER_IMPULSE_COUNT);
  }
  return consecutiveLoudCount >= TRIGGER_SAMPLE_COUNT
    ? onsets.at(-1)
    : undefined;
}

function advanceRecording(
  state: Extract<DetectorState, {phase: 'recording'}>,
  level: TimedLevel,
  settings: Settings,
): DetectorStep {
  const {incident} = state;
  if (level.levelDb < settings.thresholdDb) {
    const hasExceededHangTime = level.endMs - incident.endMs >= settings.hangMs;
    return hasExceededHangTime
      ? {
          state: INITIAL_DETECTOR_STATE,
          endedIncident: getQualifyingIncident(state, settings),
        }
      : {state, endedIncident: null};
  }

  // A record names one calibration offset, so a change of it splits too.
  const isSplit =
    level.endMs - incident.startMs > settings.maxClipMs ||
    settings.calibrationOffsetDb !== incident.calibrationOffsetDb;
  const onset = isSplit ? createOnset(level, settings) : incident;
  return {
    state: {phase: 'recording', incident: {...onset, endMs: level.endMs}},
    endedIncident: isSplit ? getQualifyingIncident(state, settings) : null,
  };
}

function createOnset(
  {startMs}: TimedLevel,
  {thresholdDb, calibrationOffsetDb}: Settings,
): Onset {
  return {startMs, thresholdDb, calibrationOffsetDb};
}
