import type {TimedLevel} from './TimeInterval';

export type MonitoringStatus =
  | {phase: 'idle' | 'starting' | 'listening'}
  | {phase: 'recording'; incidentStartMs: number}
  /** 'playback' ends by itself. The other reasons need a call of start(). */
  | {
      phase: 'paused';
      reason: 'interruption' | 'restartFailed' | 'playback';
      pauseStartMs: number;
    };

/** Why monitoring ended without the user, or that a record could not be saved. */
export type MonitoringNotice =
  | {kind: 'endedBySystem' | 'permissionRevoked'; endedAtMs: number}
  | {kind: 'saveFailed'};

export interface LiveReading {
  latestLevel: TimedLevel;
  /** The session's Leq and peak. */
  leqDb: number;
  peakDb: number;
  /** Returns at least the last 60 s, oldest first. Pauses leave gaps. */
  getRecentLevels(): readonly TimedLevel[];
}

export type StartFailure =
  'microphoneUnavailable' | 'storageUnavailable' | 'backgroundServiceFailed';

export type StartResult =
  | {outcome: 'started' | 'permissionMissing'}
  | {outcome: 'failed'; failure: StartFailure};

export type ThresholdSuggestion =
  | {phase: 'idle'}
  | {phase: 'measuring'; remainingSeconds: number}
  | {phase: 'offered'; medianDb: number; thresholdDb: number}
  /** The microphone delivered no usable samples. */
  | {phase: 'failed'};
