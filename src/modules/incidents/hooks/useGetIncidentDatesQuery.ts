import {useQuery} from '@tanstack/react-query';
import type {LocalDateRange} from '@helpers/localDate';
import {INCIDENTS_QUERY_KEY} from '../types/queryKeys';
import {useIncidentRepository} from './useIncidentRepository';

export function useGetIncidentDatesQuery(range: LocalDateRange) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'dates', range],
    queryFn: () => incidentRepository.listIncidentDates(range),
  });
}
