import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {toLocalDate} from '@helpers/localDate';
import {useIncidentRepository} from '@modules/incidents/hooks/useIncidentRepository';
import {INCIDENTS_QUERY_KEY} from '@modules/incidents/types/queryKeys';
import type {MonitoringSession} from '../types/MonitoringSession';

/** Returns the incidents of a stopped session, oldest first. */
export function useGetSessionIncidentsQuery({
  id,
  startedAt,
  endedAt,
}: MonitoringSession) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'session', id],
    queryFn: () =>
      incidentRepository
        .listIncidents({
          from: toLocalDate(startedAt),
          to: toLocalDate(endedAt ?? startedAt),
        })
        .filter(incident => incident.sessionId === id),
    subscribed: useIsFocused(),
  });
}
