import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {IncidentClip} from '../types/IncidentClip';
import type {IncidentRepository} from './createIncidentRepository';

const RECORDS_PER_TASK = 200;

interface Dependencies {
  audioFiles: AudioFiles;
  incidentRepository: IncidentRepository;
}

/** Omits a file whose record is invalid or still pending. */
export async function listIncidentClips({
  audioFiles,
  incidentRepository,
}: Dependencies): Promise<IncidentClip[]> {
  const files = await audioFiles.listClips();
  const filesByUri = new Map(files.map(file => [file.audioUri, file]));
  const dateRange = incidentRepository.getDateRange();
  const dates = dateRange
    ? incidentRepository.listIncidentDates(dateRange)
    : [];
  const clips: IncidentClip[] = [];
  let readCount = 0;

  // Newest first, so that the days of earlier deletions are never read.
  for (const date of dates.reverse()) {
    if (clips.length === files.length) {
      break;
    }
    const incidents = incidentRepository.listIncidents({from: date, to: date});
    for (const {id, audioUri} of incidents) {
      const file = audioUri === null ? undefined : filesByUri.get(audioUri);
      if (file) {
        clips.push({...file, incidentId: id, date});
      }
    }
    readCount += incidents.length;
    if (readCount >= RECORDS_PER_TASK) {
      readCount = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }
  return clips;
}
