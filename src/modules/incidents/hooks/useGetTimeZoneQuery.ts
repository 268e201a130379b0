import {useQuery} from '@tanstack/react-query';
import {useNativeServices} from '@hooks/useNativeServices';

/**
 * Refetches when the app returns to the foreground. A zone change alters no
 * record, so a view that formats local times uses the result as its key.
 */
export function useGetTimeZoneQuery() {
  const {clock} = useNativeServices();
  const getTimeZone = () => clock.getTimeZone();
  return useQuery({
    queryKey: ['timeZone'],
    queryFn: getTimeZone,
    initialData: getTimeZone,
  });
}
