import type {StoredClip} from '@modules/clips/services/createAudioFiles';

export function sumClipBytes(clips: readonly StoredClip[]): number {
  return clips.reduce((totalBytes, clip) => totalBytes + clip.sizeBytes, 0);
}
