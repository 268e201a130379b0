import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {LocalDate} from '@helpers/localDate';
import {observeInForeground} from '@helpers/observeInForeground';
import {observeInterval} from '@helpers/observeInterval';
import {useNativeServices} from '@hooks/useNativeServices';
import {useSnapshot} from '@hooks/useSnapshot';
import {SESSIONS_QUERY_KEY} from '../types/queryKeys';
import {useMonitoringController} from './useMonitoringController';
import {useSessionRepository} from './useSessionRepository';

const REFETCH_INTERVAL_MS = 5000;

/** A running session emits no change, so it is polled while the result is on screen. */
export function useGetDayMonitoredIntervalsQuery(
  date: LocalDate,
  isVisible: boolean,
) {
  const {appLifecycle, clock} = useNativeServices();
  const {status$} = useMonitoringController();
  const sessionRepository = useSessionRepository();
  const query = useQuery({
    queryKey: [SESSIONS_QUERY_KEY, 'dayMonitoredIntervals', date],
    queryFn: () =>
      sessionRepository.listMonitoredIntervals({from: date, to: date}),
  });

  const {refetch} = query;
  const isPolling = useSnapshot(
    status$,
    () => isVisible && status$.getValue().phase !== 'idle',
  );
  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    const poll$ = observeInterval(clock, REFETCH_INTERVAL_MS);
    const subscription = observeInForeground(appLifecycle, poll$).subscribe(
      () => refetch(),
    );
    return () => subscription.unsubscribe();
  }, [appLifecycle, clock, isPolling, refetch]);

  return query;
}
