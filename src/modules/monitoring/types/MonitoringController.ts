import type {ValueObservable} from '@helpers/ValueObservable';
import type {StorageStatus} from '@modules/clips/helpers/storageLimits';
import type {
  LiveReading,
  MonitoringNotice,
  MonitoringStatus,
  StartResult,
  ThresholdSuggestion,
} from './MonitoringStatus';

/** Commands run in the order of their calls, and none of them rejects. */
export interface MonitoringController {
  readonly status$: ValueObservable<MonitoringStatus>;
  /** Emits for each sample. Null while idle and until the first sample. */
  readonly reading$: ValueObservable<LiveReading | null>;
  readonly notice$: ValueObservable<MonitoringNotice | null>;
  readonly storageStatus$: ValueObservable<StorageStatus>;
  readonly suggestion$: ValueObservable<ThresholdSuggestion>;
  /** Stops the session that a forced close left open and finishes its clips. */
  recover(): Promise<void>;
  /** Starts a session, or resumes one that is paused. */
  start(): Promise<StartResult>;
  /** Saves the open incident. Resolves when the pending clips were attempted. */
  stop(): Promise<void>;
  dismissNotice(): void;
  /** Samples are ignored from the start of playback until 500 ms after its end. */
  setPlaybackActive(isActive: boolean): void;
  /**
   * Measures the room for 10 s, with or without a session, and resolves when
   * the measurement has begun. It never changes the threshold.
   */
  suggestThreshold(): Promise<StartResult>;
  /** Cancels a measurement, or clears its result. */
  dismissSuggestion(): void;
}
