import {roundLevelDb} from '@helpers/roundLevelDb';
import {
  addToStatistics,
  calculateLeqDb,
  EMPTY_STATISTICS,
} from '../helpers/levelStatistics';
import type {TimedLevel} from '../types/TimeInterval';

const INITIAL_BUCKET_MS = 250;
const MAX_BUCKET_COUNT = 2400;

export interface IncidentMeasurement {
  peakDb: number;
  leqDb: number;
  levelSamples: number[];
}

export interface IncidentMeter {
  /** Levels must be added in order of time. */
  addLevel(level: TimedLevel): void;
  /** Returns the end of the last level that was added. */
  getEndMs(): number;
  /** Needs at least one level. */
  getMeasurement(): IncidentMeasurement;
}

/** Accumulates an incident's peak, Leq and level curve in bounded memory. */
export function createIncidentMeter(startMs: number): IncidentMeter {
  let statistics = EMPTY_STATISTICS;
  let endMs = startMs;
  let bucketMs = INITIAL_BUCKET_MS;
  let buckets: number[] = [];

  function addToBuckets(level: TimedLevel) {
    while (level.endMs - startMs > MAX_BUCKET_COUNT * bucketMs) {
      buckets = mergeBucketPairs(buckets);
      bucketMs *= 2;
    }
    const roundedDb = roundLevelDb(level.levelDb, 1);
    // A bucket that no sample covers takes the level of the next sample.
    const firstIndex = Math.min(
      Math.floor((level.startMs - startMs) / bucketMs),
      buckets.length,
    );
    const endIndex = Math.ceil((level.endMs - startMs) / bucketMs);
    for (let index = firstIndex; index < endIndex; index += 1) {
      buckets[index] = Math.max(buckets[index] ?? 0, roundedDb);
    }
  }

  return {
    addLevel(level) {
      if (!level.isDigitalSilence) {
        statistics = addToStatistics(statistics, level.levelDb);
      }
      addToBuckets(level);
      endMs = level.endMs;
    },
    getEndMs: () => endMs,
    getMeasurement: () => ({
      peakDb: statistics.peakDb,
      leqDb: calculateLeqDb(statistics),
      levelSamples: buckets.slice(),
    }),
  };
}

function mergeBucketPairs(buckets: number[]): number[] {
  return Array.from({length: Math.ceil(buckets.length / 2)}, (_, index) =>
    Math.max(...buckets.slice(2 * index, 2 * index + 2)),
  );
}
