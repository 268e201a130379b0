import {FRAME_DURATION_MS} from '@modules/clips/helpers/parseAdtsFrames';
import {createM4aWriter} from '@modules/clips/services/createM4aWriter';
import {SAMPLE_INTERVAL_MS} from '@nativeModules/Recorder';
import {getSoundFrames} from '../fakes/audio/soundFrames';
import type {SoundLevel} from '../preview/noisePatterns';

/** Returns an .m4a file with 100 ms of audio for each of `levels`. */
export async function synthesizeClip(
  levels: SoundLevel[],
): Promise<Uint8Array> {
  const writer = await createM4aWriter();
  let frameIndex = 0;
  for (const [sampleIndex, {sound, levelDb}] of levels.entries()) {
    const endMs = (sampleIndex + 1) * SAMPLE_INTERVAL_MS;
    for (; frameIndex * FRAME_DURATION_MS < endMs; frameIndex += 1) {
      await writer.addFrame(getSoundFrames(sound, levelDb)(frameIndex));
    }
  }
  return writer.finalize();
}
