/** Returns a session that the user stopped. */
export function createSession(id, startedAt, endedAt, pauseIntervals = []) {
  return {
    id,
    startedAt,
    endedAt,
    state: 'stopped',
    stopReason: 'user',
    leqDb: 40,
    peakDb: 60,
    sampleCount: 1,
    energySum: 10_000,
    pauseIntervals,
  };
}
