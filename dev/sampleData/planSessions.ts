import {getStartOfLocalDate, toLocalDate} from '@helpers/localDate';
import type {TimeInterval} from '@modules/monitoring/types/TimeInterval';
import {createRandom} from '../fakes/createRandom';
import type {NoisePatternName} from '../preview/noisePatterns';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Last night first. null is a night that was not monitored. */
const NIGHT_INCIDENT_COUNTS = [
  14,
  8,
  9,
  0,
  null,
  null,
  6,
  40,
  11,
  3,
  0,
  0,
  7,
  12,
  null,
  5,
  16,
  4,
  9,
  2,
  6,
];
const NO_AUDIO_NIGHT_INDEX = 2;
const FIRST_DELETED_NIGHT_INDEX = 16;
const INTERRUPTED_NIGHT_INDEX = 1;
const BUSY_DAY_INCIDENT_COUNT = 500;

const PATTERNS: NoisePatternName[] = [
  'footsteps',
  'running',
  'footsteps',
  'furniture',
  'footsteps',
  'music',
];
const NO_AUDIO_STATES = [
  'storageFull',
  'extractionFailed',
  'missing',
  'deleted',
] as const;

export interface IncidentPlan {
  startMs: number;
  pattern: NoisePatternName;
  peakDb: number;
  sampleCount: number;
  audioState: 'available' | (typeof NO_AUDIO_STATES)[number];
  isTagged: boolean;
  hasNote: boolean;
}

export interface SessionPlan extends TimeInterval {
  incidents: IncidentPlan[];
  interruption?: TimeInterval;
}

/** Returns three weeks of nights that end before `nowMs`, oldest first. */
export function planWeeks(nowMs: number): SessionPlan[] {
  return NIGHT_INCIDENT_COUNTS.flatMap((incidentCount, nightIndex) =>
    incidentCount === null ? [] : planNight(nowMs, nightIndex, incidentCount),
  ).reverse();
}

/** Returns one daytime session on the day before `nowMs`. */
export function planBusyDay(nowMs: number): SessionPlan[] {
  const midnightMs = getStartOfLocalDate(toLocalDate(nowMs), -1).getTime();
  const interval = {
    startMs: midnightMs + 8 * HOUR_MS,
    endMs: midnightMs + 21 * HOUR_MS,
  };
  const getRandom = createRandom(BUSY_DAY_INCIDENT_COUNT);
  const incidents = planIncidents(interval, BUSY_DAY_INCIDENT_COUNT, getRandom)
    // Short incidents keep the total size of the clips small.
    .map(plan => ({...plan, sampleCount: 15 + (plan.sampleCount % 30)}));
  return [{...interval, incidents}];
}

function planNight(
  nowMs: number,
  nightIndex: number,
  incidentCount: number,
): SessionPlan {
  const getRandom = createRandom(nightIndex + 1);
  const getMinutesMs = (maximum: number) =>
    Math.floor(getRandom() * maximum) * MINUTE_MS;
  const midnightMs = getStartOfLocalDate(
    toLocalDate(nowMs),
    -nightIndex,
  ).getTime();
  const startMs = midnightMs - 2 * HOUR_MS + getMinutesMs(70);
  const endMs = midnightMs + 6.5 * HOUR_MS + getMinutesMs(50);
  const incidents = planIncidents(
    {startMs: startMs + 30 * MINUTE_MS, endMs},
    incidentCount,
    getRandom,
  ).map((plan, index) => ({
    ...plan,
    audioState: getAudioState(nightIndex, incidentCount - 1 - index),
  }));
  const interruption =
    nightIndex === INTERRUPTED_NIGHT_INDEX
      ? {startMs: startMs + 8 * MINUTE_MS, endMs: startMs + 27 * MINUTE_MS}
      : undefined;
  // Before the morning, last night's session ends at the current time.
  return {
    startMs,
    endMs: Math.min(endMs, nowMs),
    incidents: incidents.filter(plan => plan.startMs + MINUTE_MS < nowMs),
    interruption,
  };
}

function getAudioState(
  nightIndex: number,
  indexFromEnd: number,
): IncidentPlan['audioState'] {
  if (nightIndex >= FIRST_DELETED_NIGHT_INDEX) {
    return 'deleted';
  }
  const state =
    nightIndex === NO_AUDIO_NIGHT_INDEX
      ? NO_AUDIO_STATES[indexFromEnd]
      : undefined;
  return state ?? 'available';
}

/** Each incident starts in the first half of its own slot, so none overlap. */
function planIncidents(
  {startMs, endMs}: TimeInterval,
  incidentCount: number,
  getRandom: () => number,
): IncidentPlan[] {
  const slotMs = (endMs - startMs) / incidentCount;
  return Array.from({length: incidentCount}, (_, index) => ({
    startMs: Math.round(startMs + (index + getRandom() / 2) * slotMs),
    pattern: PATTERNS[Math.floor(getRandom() * PATTERNS.length)] ?? 'footsteps',
    peakDb: 61 + 17 * getRandom() ** 2,
    sampleCount: Math.round(25 + 350 * getRandom() ** 3),
    audioState: 'available',
    isTagged: getRandom() < 0.7,
    hasNote: getRandom() < 0.25,
  }));
}
