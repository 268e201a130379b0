import type {LocalDateRange} from '@helpers/localDate';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import {mergeSummaries, summarizeDay} from '../helpers/exportSummary';
import {isTagged} from '../helpers/isTagged';
import type {ExportSummary} from '../types/ExportSummary';
import {mapIncidentDays} from './mapIncidentDays';

/** Covers both values of includesUntagged, so that changing it reads nothing. */
export async function readExportPreview(
  incidentRepository: IncidentRepository,
  range: LocalDateRange,
  signal?: AbortSignal,
): Promise<Record<'all' | 'tagged', ExportSummary>> {
  const days = await mapIncidentDays(
    incidentRepository,
    {range, signal},
    incidents => ({
      all: summarizeDay(incidents),
      tagged: summarizeDay(incidents.filter(isTagged)),
    }),
  );
  return {
    all: mergeSummaries(days.map(day => day.all)),
    tagged: mergeSummaries(days.map(day => day.tagged)),
  };
}
