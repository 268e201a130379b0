import type {LevelPoint} from '@components/LevelChart/buildLevelPaths';

/**
 * Returns a point at the centre of each sample's interval, with times relative
 * to the incident's start. The outer levels extend to 0 and `durationMs`.
 */
export function toLevelPoints(
  levelSamples: readonly number[],
  durationMs: number,
): LevelPoint[] {
  const intervalMs = durationMs / levelSamples.length;
  return [
    ...levelSamples.slice(0, 1).map(levelDb => ({timeMs: 0, levelDb})),
    ...levelSamples.map((levelDb, index) => ({
      timeMs: (index + 0.5) * intervalMs,
      levelDb,
    })),
    ...levelSamples.slice(-1).map(levelDb => ({timeMs: durationMs, levelDb})),
  ];
}
