import {useQuery} from '@tanstack/react-query';
import {useIncidentRepository} from './useIncidentRepository';

/**
 * Scans every record once for each mount. The key omits INCIDENTS_QUERY_KEY,
 * because each batch of the tag's deletion would restart the scan.
 */
export function useGetTaggedIncidentCountQuery(tagId: string) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: ['taggedIncidentCount', tagId],
    queryFn: async () =>
      (await incidentRepository.listIdsWithTag(tagId)).length,
    gcTime: 0,
  });
}
