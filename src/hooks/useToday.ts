import {useCallback, useSyncExternalStore} from 'react';
import {EMPTY, switchMap} from 'rxjs';
import {toLocalDate, type LocalDate} from '@helpers/localDate';
import {observeInterval} from '@helpers/observeInterval';
import {useNativeServices} from './useNativeServices';

// A timeout set for midnight would miss a change of the clock or the time zone.
const POLL_INTERVAL_MS = 5000;

/** Causes a render only when the date changes. Polls only in the foreground. */
export function useToday(): LocalDate {
  const {appLifecycle, clock} = useNativeServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const poll$ = observeInterval(clock, POLL_INTERVAL_MS);
      const subscription = appLifecycle.isForeground$
        .pipe(switchMap(isForeground => (isForeground ? poll$ : EMPTY)))
        .subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [appLifecycle, clock],
  );
  return useSyncExternalStore(subscribe, () => toLocalDate(clock.getNowMs()));
}
