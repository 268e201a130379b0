const DEFAULT_MIN_DB = 20;
const DEFAULT_MAX_DB = 90;
const HEADROOM_DB = 2;
const MAX_STEP_DB = 10;
const TICK_STEP_DB = 20;
const MIN_TICK_SPACING = 20;

export interface LevelAxis {
  minDb: number;
  maxDb: number;
}

/** Widens the default range in fixed steps, so that a live axis seldom moves. */
export function createLevelAxis(
  points: readonly {levelDb: number}[],
  thresholdDb: number,
): LevelAxis {
  let lowestDb = thresholdDb;
  let highestDb = thresholdDb;
  for (const {levelDb} of points) {
    if (levelDb < lowestDb) {
      lowestDb = levelDb;
    }
    if (levelDb > highestDb) {
      highestDb = levelDb;
    }
  }
  return {
    minDb: Math.min(
      DEFAULT_MIN_DB,
      Math.floor(lowestDb / TICK_STEP_DB) * TICK_STEP_DB,
    ),
    maxDb: Math.max(
      DEFAULT_MAX_DB,
      Math.ceil((highestDb + HEADROOM_DB) / MAX_STEP_DB) * MAX_STEP_DB,
    ),
  };
}

/** Returns the distance of `levelDb` from the top of a plot of `height`. */
export function calculateLevelY(
  levelDb: number,
  {minDb, maxDb}: LevelAxis,
  height: number,
): number {
  return ((maxDb - levelDb) / (maxDb - minDb)) * height;
}

/** Skips every other tick when the labels would crowd a plot of `height`. */
export function listTickLevels(
  {minDb, maxDb}: LevelAxis,
  height: number,
): number[] {
  const tickSpacing = (TICK_STEP_DB / (maxDb - minDb)) * height;
  const stepDb =
    tickSpacing < MIN_TICK_SPACING ? TICK_STEP_DB * 2 : TICK_STEP_DB;
  const levelsDb: number[] = [];
  for (let levelDb = minDb; levelDb < maxDb; levelDb += stepDb) {
    levelsDb.push(levelDb);
  }
  return levelsDb;
}
