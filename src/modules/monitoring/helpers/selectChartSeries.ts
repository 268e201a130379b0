import type {LevelSeries} from '@components/LevelChart/buildLevelPaths';
import type {TimedLevel} from '../types/TimeInterval';

const CHART_DURATION_MS = 60_000;

/** Returns the 60 s that end at `endMs`. Digital silence is not a level. */
export function selectChartSeries(
  levels: readonly TimedLevel[],
  endMs: number,
): LevelSeries {
  const startMs = endMs - CHART_DURATION_MS;
  const points = levels
    .filter(level => level.endMs >= startMs && !level.isDigitalSilence)
    .map(level => ({timeMs: level.endMs, levelDb: level.levelDb}));
  return {points, startMs, endMs};
}
