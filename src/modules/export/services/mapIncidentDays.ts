import type {LocalDate, LocalDateRange} from '@helpers/localDate';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import type {Incident} from '@modules/incidents/types/Incident';
import {mapInChunks} from './mapInChunks';

interface ReadOptions {
  range: LocalDateRange;
  signal?: AbortSignal;
}

/** Reads each date of `range` that has incidents, oldest first, in chunks. */
export async function mapIncidentDays<Result>(
  incidentRepository: IncidentRepository,
  {range, signal}: ReadOptions,
  mapDay: (incidents: Incident[], date: LocalDate) => Result,
): Promise<Result[]> {
  const days = await mapInChunks(
    incidentRepository.listIncidentDates(range),
    date => {
      const incidents = incidentRepository.listIncidents({
        from: date,
        to: date,
      });
      return {result: mapDay(incidents, date), recordCount: incidents.length};
    },
    {countRecords: (_date, day) => day.recordCount, signal},
  );
  return days.map(day => day.result);
}
