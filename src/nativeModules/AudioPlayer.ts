import type {Unsubscribe} from './Unsubscribe';

export interface PlayerProgress {
  positionMs: number;
  durationMs: number;
}

export interface AudioPlayer {
  /** Replaces the loaded file. Rejects if `path` is missing or unreadable. */
  play(path: string): Promise<void>;
  /** pause, resume and seek may reject when no file is loaded. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  /** Unloads the file. Resolves when no file is loaded. */
  stop(): Promise<void>;
  /** Fires every 100 ms while playing. */
  onProgress(listener: (progress: PlayerProgress) => void): Unsubscribe;
  onEnded(listener: () => void): Unsubscribe;
}
