import {sumBy} from '@helpers/sumBy';
import type {StoredClip} from '@modules/clips/services/createAudioFiles';

export function sumClipBytes(clips: readonly StoredClip[]): number {
  return sumBy(clips, clip => clip.sizeBytes);
}
