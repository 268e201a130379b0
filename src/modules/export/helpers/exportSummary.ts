import {sumBy} from '@helpers/sumBy';
import {summarizeIncidents} from '@modules/incidents/helpers/summarizeIncidents';
import type {Incident} from '@modules/incidents/types/Incident';
import type {ExportSummary} from '../types/ExportSummary';
import {HOURS_OF_DAY, isNightHour} from './hours';

/** `incidents` must have started on one date. */
export function summarizeDay(incidents: readonly Incident[]): ExportSummary {
  const incidentCountByHour = HOURS_OF_DAY.map(() => 0);
  for (const {startedAt} of incidents) {
    const hour = new Date(startedAt).getHours();
    incidentCountByHour[hour] = (incidentCountByHour[hour] ?? 0) + 1;
  }
  const withClip = incidents.filter(incident => incident.audioUri !== null);
  return {
    ...summarizeIncidents(incidents),
    dayCount: incidents.length > 0 ? 1 : 0,
    incidentCountByHour,
    clipCount: withClip.length,
    totalClipDurationMs: sumBy(withClip, incident => incident.clipDurationMs),
  };
}

export function mergeSummaries(days: readonly ExportSummary[]): ExportSummary {
  const peaksDb = days.flatMap(day => day.peakDb ?? []);
  return {
    incidentCount: sumBy(days, day => day.incidentCount),
    peakDb: peaksDb.length > 0 ? Math.max(...peaksDb) : null,
    totalDurationMs: sumBy(days, day => day.totalDurationMs),
    dayCount: sumBy(days, day => day.dayCount),
    incidentCountByHour: HOURS_OF_DAY.map(hour =>
      sumBy(days, day => day.incidentCountByHour[hour] ?? 0),
    ),
    clipCount: sumBy(days, day => day.clipCount),
    totalClipDurationMs: sumBy(days, day => day.totalClipDurationMs),
  };
}

export function countNightIncidents(summary: ExportSummary): number {
  return sumBy(
    HOURS_OF_DAY.filter(isNightHour),
    hour => summary.incidentCountByHour[hour] ?? 0,
  );
}
