import {roundDurationMs} from '@helpers/roundDurationMs';
import type {Incident} from '../types/Incident';

export interface IncidentSummary {
  incidentCount: number;
  /** Null when there are no incidents. */
  peakDb: number | null;
  /** The sum of the rounded durations, so Timeline and the exports agree. */
  totalDurationMs: number;
}

export function summarizeIncidents(
  incidents: readonly Pick<Incident, 'peakDb' | 'durationMs'>[],
): IncidentSummary {
  let peakDb: number | null = null;
  let totalDurationMs = 0;
  for (const incident of incidents) {
    peakDb = Math.max(peakDb ?? incident.peakDb, incident.peakDb);
    totalDurationMs += roundDurationMs(incident.durationMs);
  }
  return {incidentCount: incidents.length, peakDb, totalDurationMs};
}
