import type {Incident} from '../types/Incident';
import type {NoAudioReason} from '../types/NoAudioReason';

/** `incident` must have no clip file. */
export function getNoAudioReason({
  audioDeleted,
  audioUnavailableReason,
}: Incident): Exclude<NoAudioReason, 'unreadable'> {
  return audioDeleted ? 'deleted' : (audioUnavailableReason ?? 'missing');
}
