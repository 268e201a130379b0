import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionStatus} from '../Permissions';

const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  // The system shows no prompt for it, as for a blocked permission.
  unavailable: 'blocked',
};

export function createPermissions(): Permissions {
  const isAndroid = Platform.OS === 'android';
  const microphone = isAndroid
    ? PERMISSIONS.ANDROID.RECORD_AUDIO
    : PERMISSIONS.IOS.MICROPHONE;

  return {
    checkMicrophone: async () =>
      STATUS_BY_LIBRARY_STATUS[await check(microphone)],
    requestMicrophone: async () =>
      STATUS_BY_LIBRARY_STATUS[await request(microphone)],
    async requestNotifications() {
      if (isAndroid) {
        await requestNotifications();
      }
    },
    openSettings: () => openSettings('application'),
  };
}
