import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createNetworkStatus} from '@nativeModules/adapters/createNetworkStatus';

// NetInfo's own JavaScript runs on top of this native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

async function startNetworkStatus(isConnected: boolean) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({isConnected});
  const {isOnline$} = createNetworkStatus();
  await new Promise(setImmediate);
  return isOnline$;
}

function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
});

test('sends no reachability request while connected', async () => {
  await startNetworkStatus(true);

  expect(fetch).not.toHaveBeenCalled();
});

test('is online when the device is connected', async () => {
  const isOnline$ = await startNetworkStatus(true);

  expect(isOnline$.getValue()).toBe(true);
});

test('emits only when the connection starts or ends', async () => {
  const isOnline$ = await startNetworkStatus(false);
  const values: boolean[] = [];
  isOnline$.subscribe(value => values.push(value));

  emitNetworkState({type: 'cellular', isConnected: true});
  emitNetworkState({type: 'wifi', isConnected: true});
  emitNetworkState({type: 'none', isConnected: false});

  expect(values).toEqual([false, true, false]);
});
