export function roundLevelDb(levelDb: number, decimalCount: 0 | 1): number {
  const factor = 10 ** decimalCount;
  return Math.round(levelDb * factor) / factor;
}
