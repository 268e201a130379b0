import {filter, skip, type Observable} from 'rxjs';
import type {AppLifecycle} from '@nativeModules/AppLifecycle';

/** Emits each time the app enters the foreground, but not on subscription. */
export function observeForegroundReturns({
  isForeground$,
}: AppLifecycle): Observable<unknown> {
  return isForeground$.pipe(skip(1), filter(Boolean));
}
