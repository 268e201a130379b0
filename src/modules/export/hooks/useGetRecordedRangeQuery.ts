import {useQuery} from '@tanstack/react-query';
import {useIncidentRepository} from '@modules/incidents/hooks/useIncidentRepository';
import {INCIDENTS_QUERY_KEY} from '@modules/incidents/types/queryKeys';

/** Returns the dates of the first and last incident, from the first render on. */
export function useGetRecordedRangeQuery() {
  const {getDateRange} = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'recordedRange'],
    queryFn: () => getDateRange(),
    initialData: () => getDateRange(),
    gcTime: 0,
  });
}
