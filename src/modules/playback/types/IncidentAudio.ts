import type {NoAudioReason} from '@modules/incidents/types/NoAudioReason';
import type {PlayableClip} from './PlaybackController';

export type IncidentAudio =
  /** An unreadable clip can be retried, because a phone call also fails a load. */
  | {clip: PlayableClip; noAudioReason: 'unreadable' | null}
  | {clip: null; noAudioReason: Exclude<NoAudioReason, 'unreadable'>};
