import {Platform} from 'react-native';
import {createDeviceInfo} from '@nativeModules/adapters/createDeviceInfo';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'ko', languageTag: 'ko-KR'},
    {languageCode: 'en', languageTag: 'en-GB'},
  ],
}));

afterEach(() => jest.restoreAllMocks());

test('reports the Android release, not the API level', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({Release: '16', Version: 36});

  expect(createDeviceInfo()).toMatchObject({
    platform: 'android',
    osVersion: '16',
  });
});

test('reports the iOS version', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.1');

  expect(createDeviceInfo()).toMatchObject({
    platform: 'ios',
    osVersion: '26.1',
  });
});

test('lists language codes in order of preference', () => {
  expect(createDeviceInfo().getLanguageCodes()).toEqual(['ko', 'en']);
});
