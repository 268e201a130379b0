import type {Unsubscribe} from './Unsubscribe';

export const SAMPLE_INTERVAL_MS = 100;

/** The level that both platforms report for digital silence. */
export const SILENCE_DBFS = -160;

export interface LevelSample {
  /** The level of the interval that ends at positionMs, from -160 to 0. */
  levelDbfs: number;
  /** The time since the capture started, by the recorder's positionClock. */
  positionMs: number;
}

/** Captures mono 22.05 kHz, 64 kbps AAC to an ADTS file and meters it. */
export interface RecorderDriver {
  /**
   * 'audio' (iOS): positionMs is the length of the captured audio.
   * 'wall' (Android): positionMs follows the system clock, including its
   * changes, and drifts against the audio.
   */
  readonly positionClock: 'audio' | 'wall';
  /** `path` is an absolute path that ends in .aac, in an existing directory. */
  start(path: string): Promise<void>;
  /** Resolves when the file is complete, or at once if nothing is captured. */
  stop(): Promise<void>;
  onLevel(listener: (sample: LevelSample) => void): Unsubscribe;
}

export interface Recorder extends RecorderDriver {
  /** Fires at most once for each capture. The caller must still call stop(). */
  onInterrupted(listener: () => void): Unsubscribe;
}
