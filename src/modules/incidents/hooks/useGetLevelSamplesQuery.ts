import {useQuery} from '@tanstack/react-query';
import {useIncidentRepository} from './useIncidentRepository';

/** The samples never change, so an edit of the incident does not refetch them. */
export function useGetLevelSamplesQuery(incidentId: string) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: ['levelSamples', incidentId],
    queryFn: () => incidentRepository.getLevelSamples(incidentId),
  });
}
