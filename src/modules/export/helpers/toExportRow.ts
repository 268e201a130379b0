import {roundDurationMs} from '@helpers/roundDurationMs';
import {roundLevelDb} from '@helpers/roundLevelDb';
import type {Incident} from '@modules/incidents/types/Incident';
import type {Tag} from '@modules/incidents/types/Tag';
import type {ExportRow} from '../types/ExportLog';

/** Rounds levels to 0.1 dB and the duration to 0.1 s. */
export function toExportRow(incident: Incident, tags: Tag[]): ExportRow {
  return {
    ...incident,
    durationMs: roundDurationMs(incident.durationMs),
    peakDb: roundLevelDb(incident.peakDb, 1),
    leqDb: roundLevelDb(incident.leqDb, 1),
    thresholdDb: roundLevelDb(incident.thresholdDb, 1),
    tagLabels: tags
      .filter(tag => incident.tagIds.includes(tag.id))
      .map(tag => tag.label),
  };
}
