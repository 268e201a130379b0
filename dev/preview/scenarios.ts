import {
  getNoiseLevel,
  getRoomLevel,
  type NoisePatternName,
  type SoundLevel,
} from './noisePatterns';

/** The room is quiet for this many samples at the start of each period. */
const LEAD_SAMPLE_COUNT = 30;

interface Scenario {
  label: string;
  pattern: NoisePatternName;
  peakDb: number;
  noiseSampleCount: number;
  periodSampleCount: number;
}

const FOOTSTEPS: Scenario = {
  label: 'Footsteps',
  pattern: 'footsteps',
  peakDb: 72,
  noiseSampleCount: 42,
  periodSampleCount: 250,
};

export const SCENARIOS = {
  footsteps: FOOTSTEPS,
  running: {
    ...FOOTSTEPS,
    label: 'Children running',
    pattern: 'running',
    peakDb: 76,
    noiseSampleCount: 70,
  },
  furniture: {
    ...FOOTSTEPS,
    label: 'Furniture dragging',
    pattern: 'furniture',
    peakDb: 67,
  },
  music: {
    label: 'Music, non-stop',
    pattern: 'music',
    peakDb: 68,
    noiseSampleCount: Infinity,
    periodSampleCount: Infinity,
  },
  click: {
    ...FOOTSTEPS,
    label: 'Single clicks',
    noiseSampleCount: 1,
    periodSampleCount: 80,
  },
  quiet: {...FOOTSTEPS, label: 'Quiet room', noiseSampleCount: 0},
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function getScenarioLevel(
  name: ScenarioName,
  sampleIndex: number,
): SoundLevel {
  const {pattern, peakDb, noiseSampleCount, periodSampleCount} =
    SCENARIOS[name];
  const noiseIndex = (sampleIndex % periodSampleCount) - LEAD_SAMPLE_COUNT;
  return noiseIndex >= 0 && noiseIndex < noiseSampleCount
    ? getNoiseLevel(pattern, peakDb, noiseIndex)
    : getRoomLevel(sampleIndex);
}
