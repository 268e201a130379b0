import type {Incident} from '../types/Incident';

export interface IncidentSummary {
  incidentCount: number;
  /** Null when there are no incidents. */
  peakDb: number | null;
  totalDurationMs: number;
}

export function summarizeIncidents(
  incidents: readonly Pick<Incident, 'peakDb' | 'durationMs'>[],
): IncidentSummary {
  let peakDb: number | null = null;
  let totalDurationMs = 0;
  for (const incident of incidents) {
    peakDb = Math.max(peakDb ?? incident.peakDb, incident.peakDb);
    totalDurationMs += incident.durationMs;
  }
  return {incidentCount: incidents.length, peakDb, totalDurationMs};
}
