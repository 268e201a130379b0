import {synthesizeClip} from '../dev/sampleData/synthesizeClip';
import {createIncident} from './createIncident';

const PRE_ROLL_MS = 2000;
const POST_ROLL_MS = 1000;

/** Stores an incident with a level curve and a playable clip, and returns it. */
export async function addIncidentWithClip(device, services, overrides = {}) {
  const {audioFiles, incidentRepository} = services;
  const record = createIncident({audioUnavailableReason: null, ...overrides});
  const incident = {
    ...record,
    audioUri: audioFiles.getAudioUri(record.id),
    preRollMs: PRE_ROLL_MS,
    clipDurationMs: PRE_ROLL_MS + record.durationMs + POST_ROLL_MS,
  };
  const clip = await synthesizeClip(
    Array(Math.round(incident.clipDurationMs / 100)).fill({
      sound: 'thump',
      levelDb: incident.peakDb,
    }),
  );
  await audioFiles.createDirectories();
  device.fileSystem.writeBytes(audioFiles.getClipPath(incident.audioUri), clip);
  incidentRepository.addIncident(
    incident,
    Array(Math.min(Math.ceil(incident.durationMs / 250), 2400)).fill(
      incident.peakDb,
    ),
  );
  return incident;
}
