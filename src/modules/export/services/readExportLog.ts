import {sumBy} from '@helpers/sumBy';
import {mergeSummaries, summarizeDay} from '../helpers/exportSummary';
import {isTagged} from '../helpers/isTagged';
import {toExportRow} from '../helpers/toExportRow';
import type {ExportDependencies} from '../types/ExportDependencies';
import type {ExportLog} from '../types/ExportLog';
import type {ExportRequest} from '../types/ExportRequest';
import {mapIncidentDays} from './mapIncidentDays';

export async function readExportLog(
  request: ExportRequest,
  {incidentRepository, tagRepository}: ExportDependencies,
): Promise<ExportLog> {
  const {range, includesUntagged} = request;
  const tags = tagRepository.listTags();
  const days = await mapIncidentDays(
    incidentRepository,
    request,
    (incidents, date) => {
      const selected = includesUntagged
        ? incidents
        : incidents.filter(isTagged);
      const rows = selected.map(incident => toExportRow(incident, tags));
      const omittedCount = incidents.length - rows.length;
      return {date, rows, summary: summarizeDay(rows), omittedCount};
    },
  );
  return {
    range,
    includesUntagged,
    days: days.filter(day => day.rows.length > 0),
    summary: mergeSummaries(days.map(day => day.summary)),
    omittedCount: sumBy(days, day => day.omittedCount),
  };
}
