import {createThreadYielder} from '@helpers/createThreadYielder';
import type {LocalDate, LocalDateRange} from '@helpers/localDate';
import type {IncidentRepository} from '@modules/incidents/services/createIncidentRepository';
import type {Incident} from '@modules/incidents/types/Incident';

interface ReadOptions {
  range: LocalDateRange;
  signal?: AbortSignal;
}

/** Reads each date of `range` that has incidents, oldest first. */
export async function mapIncidentDays<Result>(
  incidentRepository: IncidentRepository,
  {range, signal}: ReadOptions,
  mapDay: (incidents: Incident[], date: LocalDate) => Result,
): Promise<Result[]> {
  const yieldThread = createThreadYielder(signal);
  const results: Result[] = [];
  for (const date of incidentRepository.listIncidentDates(range)) {
    const incidents = incidentRepository.listIncidents({from: date, to: date});
    results.push(mapDay(incidents, date));
    await yieldThread(incidents.length);
  }
  return results;
}
