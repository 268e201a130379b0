import type {ValueObservable} from '@helpers/ValueObservable';

export interface PlayableClip {
  incidentId: string;
  audioUri: string;
  durationMs: number;
}

export type PlaybackStatus =
  {phase: 'idle'} | {phase: 'playing' | 'paused'; clip: PlayableClip};

export type PlaybackPhase = PlaybackStatus['phase'];

/**
 * Plays one clip at a time. A command changes `status$` synchronously, and the
 * native player follows.
 */
export interface PlaybackController {
  readonly status$: ValueObservable<PlaybackStatus>;
  /** The position in the current clip. Emits every 100 ms while playing. */
  readonly positionMs$: ValueObservable<number>;
  /** The incidents whose clip failed to load at the latest attempt. */
  readonly failedIncidentIds$: ValueObservable<readonly string[]>;
  /** Pauses `clip` if it is playing, and plays it otherwise. */
  togglePlayback(clip: PlayableClip): void;
  /** Makes `clip` the current clip, paused, unless it is playing. */
  seek(clip: PlayableClip, positionMs: number): void;
  stop(): void;
}
