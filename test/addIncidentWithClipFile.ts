import {createIncident} from './createIncident';

/** Faster than addIncidentWithClip: the file has `sizeBytes` but no audio. */
export async function addIncidentWithClipFile(
  {audioFiles, incidentRepository, native},
  {sizeBytes = 1000, ...overrides} = {},
) {
  const record = createIncident({audioUnavailableReason: null, ...overrides});
  const audioUri = audioFiles.getAudioUri(record.id);
  const incident = {
    ...record,
    audioUri,
    ...overrides,
    startedAt: record.startedAt,
  };
  const clipPath = audioFiles.getClipPath(audioUri);
  await audioFiles.createDirectories();
  native.fileSystem.writeBytes(clipPath, new Uint8Array(sizeBytes));
  incidentRepository.addIncident(incident, []);
  return {incident, clipPath};
}
