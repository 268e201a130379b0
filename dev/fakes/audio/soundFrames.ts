import {toByteArray} from 'base64-js';
import {clamp} from '@helpers/clamp';
import {
  applyGain,
  createDataView,
  prefixPayload,
  splitAdtsFrames,
} from './adts';
import sounds from './sounds.json';

export type SoundName = keyof typeof sounds;

/** Returns the ADTS frame at `frameIndex` of a stream. */
export type FrameSource = (frameIndex: number) => Uint8Array;

/** levelDb = dBFS + FULL_SCALE_DB. */
export const FULL_SCALE_DB = 90;

/** An AAC data_stream_element of one byte, which decoders skip. */
const LEVEL_ELEMENT_HEADER = [0x80, 0x01];

const frameSources = new Map<string, FrameSource>();

/** Loops `sound` at `levelDb`, and labels each frame with that level. */
export function getSoundFrames(sound: SoundName, levelDb: number): FrameSource {
  const roundedDb = Math.round(levelDb);
  const key = `${sound} ${roundedDb}`;
  const source = frameSources.get(key) ?? createLoop(sound, roundedDb);
  frameSources.set(key, source);
  return source;
}

/**
 * Returns the levelDb, rounded to a whole number, that an AAC frame of the fake
 * recorder was made for. `payload` is an MP4 sample: it has no ADTS header.
 */
export function getFrameLevelDb(payload: Uint8Array): number {
  if (LEVEL_ELEMENT_HEADER.some((byte, index) => payload[index] !== byte)) {
    throw new Error('payload does not start with a level element');
  }
  return createDataView(payload).getInt8(LEVEL_ELEMENT_HEADER.length);
}

function createLoop(sound: SoundName, levelDb: number): FrameSource {
  const {adtsBase64, levelDbfs} = sounds[sound];
  // The clamp keeps global_gain and the scale factors within their 8 bits.
  const gainDb = clamp(levelDb, 0, FULL_SCALE_DB) - FULL_SCALE_DB - levelDbfs;
  const frames = splitAdtsFrames(toByteArray(adtsBase64)).map(frame =>
    prefixPayload(applyGain(frame, gainDb), [...LEVEL_ELEMENT_HEADER, levelDb]),
  );
  return createFrameSource(frames);
}

/** Repeats `frames` without end. */
export function createFrameSource(frames: Uint8Array[]): FrameSource {
  return frameIndex => {
    const frame = frames[frameIndex % frames.length];
    if (frame === undefined) {
      throw new RangeError(`frames has no element for index ${frameIndex}`);
    }
    return frame;
  };
}
