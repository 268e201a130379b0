import {clamp} from '@helpers/clamp';
import {SETTING_RANGES} from '@modules/settings/types/Settings';

const MARGIN_DB = 10;

export function calculateSuggestion(levelsDb: readonly number[]): {
  medianDb: number;
  thresholdDb: number;
} {
  const sortedLevelsDb = [...levelsDb].sort((first, second) => first - second);
  const medianDb = sortedLevelsDb[Math.floor(sortedLevelsDb.length / 2)];
  if (medianDb === undefined) {
    throw new RangeError('levelsDb must contain at least one level');
  }
  const {minimum, maximum} = SETTING_RANGES.thresholdDb;
  const thresholdDb = clamp(Math.round(medianDb) + MARGIN_DB, minimum, maximum);
  return {medianDb, thresholdDb};
}
