import {roundLevelDb} from './roundLevelDb';

const MINUS_SIGN = '\u2212';

/** Returns the number without its unit: "68", "74.6", "−3". */
export function formatLevel(levelDb: number, decimalCount: 0 | 1 = 0): string {
  // toFixed alone rounds the binary value, so 74.55 would become "74.5".
  return roundLevelDb(levelDb, decimalCount)
    .toFixed(decimalCount)
    .replace('-', MINUS_SIGN);
}
