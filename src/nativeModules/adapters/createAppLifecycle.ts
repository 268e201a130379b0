import {AppState} from 'react-native';
import {BehaviorSubject} from 'rxjs';
import type {AppLifecycle} from '../AppLifecycle';

export function createAppLifecycle(): AppLifecycle {
  const isForeground$ = new BehaviorSubject(AppState.currentState === 'active');
  AppState.addEventListener('change', state => {
    const isForeground = state === 'active';
    // iOS passes through 'inactive' between 'active' and 'background'.
    if (isForeground !== isForeground$.getValue()) {
      isForeground$.next(isForeground);
    }
  });
  return {isForeground$};
}
