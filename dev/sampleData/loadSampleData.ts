import type {AppServices} from '@app/createAppServices';
import {toIsoTimestamp} from '@helpers/toIsoTimestamp';
import type {Incident} from '@modules/incidents/types/Incident';
import {calculateLeqDb} from '@modules/monitoring/helpers/levelStatistics';
import {createIncidentMeter} from '@modules/monitoring/services/createIncidentMeter';
import type {MonitoringSession} from '@modules/monitoring/types/MonitoringSession';
import {DEFAULT_SETTINGS} from '@modules/settings/types/Settings';
import {SAMPLE_INTERVAL_MS} from '@nativeModules/Recorder';
import type {FakeDevice} from '../fakes/createFakeDevice';
import {
  getNoiseLevel,
  getRoomLevel,
  type NoisePatternName,
  type SoundLevel,
} from '../preview/noisePatterns';
import {
  planBusyDay,
  planWeeks,
  type IncidentPlan,
  type SessionPlan,
} from './planSessions';
import {SAMPLE_TEXTS} from './sampleTexts';
import {synthesizeClip} from './synthesizeClip';

const PLANNERS = {weeks: planWeeks, busyDay: planBusyDay};
const PRE_ROLL_SAMPLE_COUNT = 20;
const POST_ROLL_SAMPLE_COUNT = 10;
const ROOM_DB = 34;
const ROOM_PEAK_DB = 43;

export type SampleDataName = keyof typeof PLANNERS;

/**
 * Writes sessions, incidents, tags and clips through the app's repositories.
 * Ids derive from start times, so a second call replaces the same records.
 */
export async function loadSampleData(
  name: SampleDataName,
  {clock, disk}: FakeDevice,
  services: AppServices,
) {
  const {audioFiles, i18n, incidentRepository, sessionRepository} = services;
  const {musicTagLabel, notes} =
    SAMPLE_TEXTS[i18n.language === 'ko' ? 'ko' : 'en'];
  const tagIds: Record<NoisePatternName, string> = {
    footsteps: 'footsteps',
    running: 'childrenRunning',
    furniture: 'furnitureDragging',
    music: getOrAddTagId(services, musicTagLabel),
  };

  async function addIncident(sessionId: string, plan: IncidentPlan) {
    const levels = createIncidentLevels(plan);
    const {levelSamples, ...measurements} = measureIncident(plan, levels);
    const incident: Incident = {
      ...measurements,
      sessionId,
      tagIds: plan.isTagged ? [tagIds[plan.pattern]] : [],
      note: plan.hasNote ? notes[plan.pattern] : '',
    };
    const clipLevels = [
      ...createRoomLevels(PRE_ROLL_SAMPLE_COUNT),
      ...levels,
      ...createRoomLevels(POST_ROLL_SAMPLE_COUNT),
    ];
    const audioUri = audioFiles.getAudioUri(incident.id);
    const {audioState} = plan;
    if (audioState === 'available') {
      disk.writeBytes(
        audioFiles.getClipPath(audioUri),
        await synthesizeClip(clipLevels),
      );
    }
    if (audioState === 'available' || audioState === 'missing') {
      incident.audioUri = audioUri;
      incident.preRollMs = PRE_ROLL_SAMPLE_COUNT * SAMPLE_INTERVAL_MS;
      incident.clipDurationMs = clipLevels.length * SAMPLE_INTERVAL_MS;
    } else if (audioState === 'deleted') {
      incident.audioDeleted = true;
    } else {
      incident.audioUnavailableReason = audioState;
    }
    incidentRepository.addIncident(incident, levelSamples);
    return incident;
  }

  await audioFiles.createDirectories();
  for (const sessionPlan of PLANNERS[name](clock.getNowMs())) {
    const sessionId = `sample-session-${sessionPlan.startMs}`;
    const incidents: Incident[] = [];
    for (const incidentPlan of sessionPlan.incidents) {
      incidents.push(await addIncident(sessionId, incidentPlan));
    }
    sessionRepository.saveStoppedSession(
      createSession(sessionId, sessionPlan, incidents),
    );
  }
}

function getOrAddTagId({tagRepository}: AppServices, label: string): string {
  const tag = tagRepository.listTags().find(other => other.label === label);
  return (tag ?? tagRepository.addTag(label)).id;
}

function createRoomLevels(sampleCount: number): SoundLevel[] {
  return Array.from({length: sampleCount}, (_, index) => getRoomLevel(index));
}

/** An incident ends with its last loud sample. */
function createIncidentLevels(plan: IncidentPlan): SoundLevel[] {
  const levels = Array.from({length: plan.sampleCount}, (_, index) =>
    getNoiseLevel(plan.pattern, plan.peakDb, index),
  );
  const lastLoudIndex = levels.findLastIndex(
    level => level.levelDb >= DEFAULT_SETTINGS.thresholdDb,
  );
  return levels.slice(0, lastLoudIndex + 1);
}

function measureIncident({startMs}: IncidentPlan, levels: SoundLevel[]) {
  const meter = createIncidentMeter(startMs);
  levels.forEach(({levelDb}, index) =>
    meter.addLevel({
      levelDb,
      startMs: startMs + index * SAMPLE_INTERVAL_MS,
      endMs: startMs + (index + 1) * SAMPLE_INTERVAL_MS,
      isDigitalSilence: false,
    }),
  );
  const endedAt = toIsoTimestamp(meter.getEndMs());
  return {
    ...meter.getMeasurement(),
    id: `sample-incident-${startMs}`,
    startedAt: toIsoTimestamp(startMs),
    endedAt,
    updatedAt: endedAt,
    durationMs: meter.getEndMs() - startMs,
    thresholdDb: DEFAULT_SETTINGS.thresholdDb,
    calibrationOffsetDb: 0,
    audioUri: null,
    audioDeleted: false,
    audioUnavailableReason: null,
    preRollMs: 0,
    clipDurationMs: 0,
  };
}

function createSession(
  id: string,
  {startMs, endMs, interruption}: SessionPlan,
  incidents: Incident[],
): MonitoringSession {
  const pauses = interruption ? [interruption] : [];
  const pausedMs = interruption ? interruption.endMs - interruption.startMs : 0;
  const sampleCount = Math.round(
    (endMs - startMs - pausedMs) / SAMPLE_INTERVAL_MS,
  );
  const energySum = incidents.reduce(
    (sum, {leqDb, durationMs}) =>
      sum + (toEnergy(leqDb) * durationMs) / SAMPLE_INTERVAL_MS,
    sampleCount * toEnergy(ROOM_DB),
  );
  const peakDb = Math.max(
    ROOM_PEAK_DB,
    ...incidents.map(incident => incident.peakDb),
  );
  return {
    id,
    startedAt: toIsoTimestamp(startMs),
    endedAt: toIsoTimestamp(endMs),
    state: 'stopped',
    leqDb: calculateLeqDb({sampleCount, energySum, peakDb}),
    peakDb,
    sampleCount,
    energySum,
    stopReason: 'user',
    pauseIntervals: pauses.map(pause => ({
      startedAt: toIsoTimestamp(pause.startMs),
      endedAt: toIsoTimestamp(pause.endMs),
      reason: 'interruption',
    })),
  };
}

function toEnergy(levelDb: number): number {
  return 10 ** (levelDb / 10);
}
