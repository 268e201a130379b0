import {EMPTY, switchMap, type Observable} from 'rxjs';
import type {AppLifecycle} from '@nativeModules/AppLifecycle';

/** Subscribes to `source$` only while the app is in the foreground. */
export function observeInForeground<Value>(
  {isForeground$}: AppLifecycle,
  source$: Observable<Value>,
): Observable<Value> {
  return isForeground$.pipe(
    switchMap(isForeground => (isForeground ? source$ : EMPTY)),
  );
}
