/** Rounds to 0.1 s, the finest unit that a screen or an export shows. */
export function roundDurationMs(durationMs: number): number {
  return Math.round(durationMs / 100) * 100;
}
