import type {Incident} from '@modules/incidents/types/Incident';
import type {Tag} from '@modules/incidents/types/Tag';
import type {ExportRow} from '../types/ExportLog';

/** Rounds levels to 0.1 dB and the duration to 0.1 s. */
export function toExportRow(incident: Incident, tags: Tag[]): ExportRow {
  return {
    ...incident,
    durationMs: Math.round(incident.durationMs / 100) * 100,
    peakDb: roundLevel(incident.peakDb),
    leqDb: roundLevel(incident.leqDb),
    thresholdDb: roundLevel(incident.thresholdDb),
    tagLabels: tags
      .filter(tag => incident.tagIds.includes(tag.id))
      .map(tag => tag.label),
  };
}

function roundLevel(levelDb: number): number {
  return Math.round(levelDb * 10) / 10;
}
