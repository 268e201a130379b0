import type {SoundName} from '../fakes/audio/soundFrames';

export interface SoundLevel {
  sound: SoundName;
  levelDb: number;
}

interface Noise {
  sound: SoundName;
  /** How far the level is under the pattern's peak. */
  attenuationDb: number;
}

/** Returns the noise of the 100 ms sample at `sampleIndex`. */
type NoisePattern = (sampleIndex: number) => Noise;

function createImpacts(periodSampleCount: number, decayDb: number) {
  return (sampleIndex: number): Noise => {
    const impactIndex = Math.floor(sampleIndex / periodSampleCount);
    const variationDb = 5 * Math.abs(Math.sin(impactIndex * 1.9));
    const attenuationDb =
      variationDb + (sampleIndex % periodSampleCount) * decayDb;
    return {sound: 'thump', attenuationDb};
  };
}

const NOISE_PATTERNS = {
  footsteps: createImpacts(7, 5),
  running: createImpacts(3, 7),
  furniture: sampleIndex => ({
    sound: 'scrape',
    attenuationDb: 16 * Math.sin(sampleIndex / 8) ** 4 + (sampleIndex % 2),
  }),
  music: sampleIndex => ({
    sound: 'music',
    attenuationDb: (sampleIndex % 5) + 2 * Math.sin(sampleIndex / 30) ** 2,
  }),
} satisfies Record<string, NoisePattern>;

export type NoisePatternName = keyof typeof NOISE_PATTERNS;

/** A bedroom at night: 31 to 37 dB, the same for the same `sampleIndex`. */
export function getRoomLevel(sampleIndex: number): SoundLevel {
  const variationDb =
    1.8 * Math.sin(sampleIndex / 11) + 1.2 * Math.sin(sampleIndex ** 2);
  return {sound: 'room', levelDb: 34 + variationDb};
}

export function getNoiseLevel(
  pattern: NoisePatternName,
  peakDb: number,
  sampleIndex: number,
): SoundLevel {
  const {sound, attenuationDb} = NOISE_PATTERNS[pattern](sampleIndex);
  const roomDb = getRoomLevel(sampleIndex).levelDb;
  return {sound, levelDb: Math.max(roomDb, peakDb - attenuationDb)};
}
