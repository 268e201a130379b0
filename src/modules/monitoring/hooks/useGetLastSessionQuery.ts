import {useQuery} from '@tanstack/react-query';
import {SESSIONS_QUERY_KEY} from '../types/queryKeys';
import {useSessionRepository} from './useSessionRepository';

/** The data is null until the first session has stopped. */
export function useGetLastSessionQuery() {
  const sessionRepository = useSessionRepository();
  return useQuery({
    queryKey: [SESSIONS_QUERY_KEY, 'last'],
    queryFn: () => sessionRepository.getLastSession() ?? null,
  });
}
