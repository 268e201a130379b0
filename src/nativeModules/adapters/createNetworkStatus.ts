import {addEventListener, configure} from '@react-native-community/netinfo';
import {BehaviorSubject} from 'rxjs';
import type {NetworkStatus} from '../NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // By default, NetInfo polls a Google address to test reachability.
  configure({reachabilityShouldRun: () => false});

  const isOnline$ = new BehaviorSubject(false);
  addEventListener(({isConnected}) => {
    const isOnline = isConnected === true;
    // NetInfo also reports changes of network type and signal strength.
    if (isOnline !== isOnline$.getValue()) {
      isOnline$.next(isOnline);
    }
  });
  return {isOnline$};
}
