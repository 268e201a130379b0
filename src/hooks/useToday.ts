import {useMemo} from 'react';
import {toLocalDate, type LocalDate} from '@helpers/localDate';
import {observeInForeground} from '@helpers/observeInForeground';
import {observeInterval} from '@helpers/observeInterval';
import {useNativeServices} from './useNativeServices';
import {useSnapshot} from './useSnapshot';

// A timeout set for midnight would miss a change of the clock or the time zone.
const POLL_INTERVAL_MS = 5000;

/** Causes a render only when the date changes. Polls only in the foreground. */
export function useToday(): LocalDate {
  const {appLifecycle, clock} = useNativeServices();
  const poll$ = useMemo(
    () =>
      observeInForeground(
        appLifecycle,
        observeInterval(clock, POLL_INTERVAL_MS),
      ),
    [appLifecycle, clock],
  );
  return useSnapshot(poll$, () => toLocalDate(clock.getNowMs()));
}
