import {generateId} from '@helpers/generateId';

/** Returns an incident with no audio. endedAt follows startedAt and durationMs. */
export function createIncident(overrides = {}) {
  const {startedAt = '2026-03-10T02:00:00.000Z', durationMs = 3000} = overrides;
  const endedAt = new Date(Date.parse(startedAt) + durationMs).toISOString();
  return {
    id: generateId(),
    sessionId: 'session',
    endedAt,
    durationMs,
    peakDb: 70,
    leqDb: 65,
    thresholdDb: 55,
    calibrationOffsetDb: 0,
    audioUri: null,
    audioDeleted: false,
    audioUnavailableReason: 'storageFull',
    preRollMs: 0,
    clipDurationMs: 0,
    tagIds: [],
    note: '',
    updatedAt: endedAt,
    ...overrides,
    startedAt: new Date(startedAt).toISOString(),
  };
}
