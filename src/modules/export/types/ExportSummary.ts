import type {IncidentSummary} from '@modules/incidents/helpers/summarizeIncidents';

export interface ExportSummary extends IncidentSummary {
  /** The number of days that have an incident. */
  dayCount: number;
  /** The index is the local hour of startedAt. */
  incidentCountByHour: number[];
  /** The clips that the records refer to. No file is checked. */
  clipCount: number;
  totalClipDurationMs: number;
}
