import {Platform} from 'react-native';
import type {ForegroundService} from '../ForegroundService';

/** On iOS, the background audio mode keeps the app running instead. */
const IOS_FOREGROUND_SERVICE: ForegroundService = {
  start: () => Promise.resolve(),
  update: () => Promise.resolve(),
  stop: () => Promise.resolve(),
  onStopRequested: () => () => {},
};

export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') {
    return IOS_FOREGROUND_SERVICE;
  }
  // Notifee is linked on Android only, and throws on import without its
  // native module, so a static import would crash iOS at launch.
  const {
    createNotifeeService,
  }: typeof import('./createNotifeeService') = require('./createNotifeeService');
  return createNotifeeService();
}
