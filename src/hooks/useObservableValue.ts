import {useCallback, useSyncExternalStore} from 'react';
import {EMPTY, switchMap} from 'rxjs';
import type {ValueObservable} from '@helpers/ValueObservable';
import {useNativeServices} from './useNativeServices';

/**
 * Returns the current value of `source$`. A change causes a render only while
 * the app is in the foreground and `isSubscribed` is true.
 */
export function useObservableValue<Value>(
  source$: ValueObservable<Value>,
  isSubscribed = true,
): Value {
  const {isForeground$} = useNativeServices().appLifecycle;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = isForeground$
        .pipe(
          switchMap(isForeground =>
            isForeground && isSubscribed ? source$ : EMPTY,
          ),
        )
        .subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [isForeground$, isSubscribed, source$],
  );
  return useSyncExternalStore(subscribe, () => source$.getValue());
}
