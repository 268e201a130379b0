import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {LocalDate} from '@helpers/localDate';
import {useIncidentRepository} from '@modules/incidents/hooks/useIncidentRepository';
import {INCIDENTS_QUERY_KEY} from '@modules/incidents/types/queryKeys';

/** Reads nothing while the screen is hidden. */
export function useGetIncidentCountQuery(date: LocalDate) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'count', date],
    queryFn: () =>
      incidentRepository.listIncidents({from: date, to: date}).length,
    subscribed: useIsFocused(),
  });
}
