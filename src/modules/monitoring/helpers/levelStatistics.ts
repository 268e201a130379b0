export interface LevelStatistics {
  sampleCount: number;
  /** The sum of 10^(levelDb / 10). */
  energySum: number;
  peakDb: number;
}

export const EMPTY_STATISTICS: LevelStatistics = {
  sampleCount: 0,
  energySum: 0,
  peakDb: 0,
};

export function addToStatistics(
  {sampleCount, energySum, peakDb}: LevelStatistics,
  levelDb: number,
): LevelStatistics {
  return {
    sampleCount: sampleCount + 1,
    energySum: energySum + 10 ** (levelDb / 10),
    peakDb: Math.max(peakDb, levelDb),
  };
}

export function calculateLeqDb({
  sampleCount,
  energySum,
  peakDb,
}: LevelStatistics): number {
  if (sampleCount === 0) {
    throw new RangeError('sampleCount (0) must be positive to calculate Leq');
  }
  // Rounding error can put the Leq of a constant level above its peak.
  return Math.min(10 * Math.log10(energySum / sampleCount), peakDb);
}
