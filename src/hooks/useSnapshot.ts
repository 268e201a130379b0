import {useCallback, useSyncExternalStore} from 'react';
import type {Observable} from 'rxjs';

/**
 * Returns `getSnapshot()`, and causes a render when its result differs after an
 * emission of `changes$`. `changes$` must be stable between renders.
 */
export function useSnapshot<Snapshot>(
  changes$: Observable<unknown>,
  getSnapshot: () => Snapshot,
): Snapshot {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = changes$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [changes$],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
