import {clamp} from '@helpers/clamp';

const FULL_SCALE_DB = 90;
const MAX_LEVEL_DB = 130;

/** Converts the recorder's level to the displayed, approximate level. */
export function toLevelDb(
  levelDbfs: number,
  calibrationOffsetDb: number,
): number {
  return clamp(
    levelDbfs + FULL_SCALE_DB + calibrationOffsetDb,
    0,
    MAX_LEVEL_DB,
  );
}
