import {useMemo} from 'react';
import {EMPTY} from 'rxjs';
import {observeInForeground} from '@helpers/observeInForeground';
import type {ValueObservable} from '@helpers/ValueObservable';
import {useNativeServices} from './useNativeServices';
import {useSnapshot} from './useSnapshot';

/**
 * Returns the current value of `source$`. A change causes a render only while
 * the app is in the foreground and `isSubscribed` is true.
 */
export function useObservableValue<Value>(
  source$: ValueObservable<Value>,
  isSubscribed = true,
): Value {
  const {appLifecycle} = useNativeServices();
  const changes$ = useMemo(
    () => (isSubscribed ? observeInForeground(appLifecycle, source$) : EMPTY),
    [appLifecycle, isSubscribed, source$],
  );
  return useSnapshot(changes$, () => source$.getValue());
}
