import {synthesizeClip} from '../dev/sampleData/synthesizeClip';
import {createIncident} from './createIncident';

const PRE_ROLL_MS = 2000;
const POST_ROLL_MS = 1000;

/**
 * Stores an incident with a level curve and a playable clip, and returns it.
 * With `sizeBytes`, the clip file has that many zero bytes instead of audio.
 */
export async function addIncidentWithClip(
  {audioFiles, incidentRepository, native},
  {sizeBytes = undefined, ...overrides} = {},
) {
  const {id, durationMs, peakDb} = createIncident(overrides);
  const audioUri = audioFiles.getAudioUri(id);
  const clipDurationMs = PRE_ROLL_MS + durationMs + POST_ROLL_MS;
  const incident = createIncident({
    id,
    audioUri,
    audioUnavailableReason: null,
    preRollMs: PRE_ROLL_MS,
    clipDurationMs,
    ...overrides,
  });
  const levels = Array(Math.round(clipDurationMs / 100)).fill({
    sound: 'thump',
    levelDb: peakDb,
  });
  const clip =
    sizeBytes === undefined
      ? await synthesizeClip(levels)
      : new Uint8Array(sizeBytes);
  const levelSampleCount = Math.min(Math.ceil(durationMs / 250), 2400);

  await audioFiles.createDirectories();
  native.fileSystem.writeBytes(audioFiles.getClipPath(audioUri), clip);
  incidentRepository.addIncident(
    incident,
    Array(levelSampleCount).fill(peakDb),
  );
  return incident;
}
