import {Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../DeviceInfo';

export function createDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    // On Android, Platform.Version is the API level.
    osVersion:
      Platform.OS === 'android'
        ? Platform.constants.Release
        : String(Platform.Version),
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
