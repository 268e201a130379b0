import {useQuery} from '@tanstack/react-query';
import {INCIDENTS_QUERY_KEY} from '../types/queryKeys';
import {useIncidentRepository} from './useIncidentRepository';

/** The data is null if the incident does not exist. */
export function useGetIncidentQuery(incidentId: string) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'detail', incidentId],
    queryFn: () => incidentRepository.getIncident(incidentId) ?? null,
  });
}
