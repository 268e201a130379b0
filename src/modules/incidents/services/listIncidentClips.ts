import {createThreadYielder} from '@helpers/createThreadYielder';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {IncidentClip} from '../types/IncidentClip';
import type {IncidentRepository} from './createIncidentRepository';

interface Dependencies {
  audioFiles: AudioFiles;
  incidentRepository: IncidentRepository;
}

/**
 * Returns the clips that valid records point at, oldest first. A missing file
 * has a size of 0, so that repeating an interrupted deletion updates its record.
 */
export async function listIncidentClips(
  {audioFiles, incidentRepository}: Dependencies,
  signal?: AbortSignal,
): Promise<IncidentClip[]> {
  const files = await audioFiles.listClips();
  const unmatchedSizesByUri = new Map(
    files.map(file => [file.audioUri, file.sizeBytes]),
  );
  const dateRange = incidentRepository.getDateRange();
  const dates = dateRange
    ? incidentRepository.listIncidentDates(dateRange)
    : [];
  const yieldThread = createThreadYielder(signal);
  const clips: IncidentClip[] = [];

  for (const date of dates.reverse()) {
    const incidents = incidentRepository.listIncidents({from: date, to: date});
    for (const {id, audioUri} of incidents.reverse()) {
      if (audioUri !== null) {
        const sizeBytes = unmatchedSizesByUri.get(audioUri) ?? 0;
        unmatchedSizesByUri.delete(audioUri);
        clips.push({incidentId: id, audioUri, sizeBytes, date});
      }
    }
    // Deletion runs oldest first, so the earlier days have no clip left.
    const hasDeletedAudio = incidents.some(incident => incident.audioDeleted);
    if (hasDeletedAudio && unmatchedSizesByUri.size === 0) {
      break;
    }
    await yieldThread(incidents.length);
  }
  return clips.reverse();
}
