import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {LocalDate} from '@helpers/localDate';
import {INCIDENTS_QUERY_KEY} from '../types/queryKeys';
import {useIncidentRepository} from './useIncidentRepository';

/**
 * Returns the incidents that started on `date`, newest first. Reads nothing
 * while the screen is hidden.
 */
export function useGetDayIncidentsQuery(date: LocalDate) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'day', date],
    queryFn: () =>
      incidentRepository.listIncidents({from: date, to: date}).reverse(),
    // `subscribed` would let the data expire, which resets the scroll position.
    enabled: useIsFocused(),
  });
}
