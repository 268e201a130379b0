import {Observable} from 'rxjs';
import type {Clock} from '@nativeModules/Clock';

/** Emits on subscription, and then every `intervalMs`. */
export function observeInterval(
  clock: Clock,
  intervalMs: number,
): Observable<void> {
  return new Observable(subscriber => {
    subscriber.next();
    return clock.startInterval(() => subscriber.next(), intervalMs);
  });
}
