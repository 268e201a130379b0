import type {LocalDate} from '@helpers/localDate';
import type {StoredClip} from '@modules/clips/services/createAudioFiles';

/** A clip that a valid record points at. */
export interface IncidentClip extends StoredClip {
  incidentId: string;
  /** The date on which the incident started. */
  date: LocalDate;
}

export interface ClipSelection {
  /** Every clip has an earlier date. */
  cutoffDate: LocalDate;
  clips: IncidentClip[];
}
