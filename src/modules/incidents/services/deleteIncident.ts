import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {FileSystem} from '@nativeModules/FileSystem';
import type {IncidentRepository} from './createIncidentRepository';
import {removeSharedClipCopy} from './shareClip';

interface Dependencies {
  audioFiles: AudioFiles;
  fileSystem: FileSystem;
  incidentRepository: IncidentRepository;
}

/** The clip is removed first, so a failure never leaves audio with no record. */
export async function deleteIncident(
  incidentId: string,
  {audioFiles, fileSystem, incidentRepository}: Dependencies,
): Promise<void> {
  await removeSharedClipCopy(fileSystem);
  const clipPath = audioFiles.getClipPath(audioFiles.getAudioUri(incidentId));
  const wasPending =
    incidentRepository.getIncident(incidentId)?.audioUnavailableReason ===
    'pending';
  await fileSystem.remove(clipPath);
  incidentRepository.removeRecord(incidentId);
  if (wasPending) {
    // The extraction can have finished during the first removal.
    await fileSystem.remove(clipPath);
  }
}
