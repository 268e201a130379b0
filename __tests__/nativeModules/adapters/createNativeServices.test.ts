import {mkdir} from '@dr.pogodin/react-native-fs';
import {createSound} from 'react-native-nitro-sound';
import {createNativeServices} from '@nativeModules/adapters/createNativeServices';
import {createMockSound} from './createMockSound';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-nitro-sound', () => ({
  AudioEncoderAndroidType: {},
  AudioSourceAndroidType: {},
  OutputFormatAndroidType: {},
  createSound: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

function setUpServices() {
  const sound = createMockSound();
  createSound.mockReset().mockReturnValue(sound);
  return {sound, services: createNativeServices()};
}

test('shares one Sound instance between the recorder and the player', () => {
  setUpServices();

  expect(createSound).toHaveBeenCalledTimes(1);
});

test('sets the sample interval in seconds', () => {
  const {sound} = setUpServices();

  expect(sound.setSubscriptionDuration).toHaveBeenCalledWith(0.1);
});

test("excludes MMKV's directory from backups", () => {
  setUpServices();

  expect(mkdir).toHaveBeenCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reports 5 s of digital silence as an interruption', async () => {
  const {sound, services} = setUpServices();
  const interruptionListener = jest.fn();
  services.recorder.onInterrupted(interruptionListener);
  await services.recorder.start('/documents/capture/1.aac');
  const [emitRecordBack] = sound.addRecordBackListener.mock.lastCall;

  for (let positionMs = 100; positionMs <= 5000; positionMs += 100) {
    emitRecordBack({currentMetering: -160, currentPosition: positionMs});
  }

  expect(interruptionListener).toHaveBeenCalledTimes(1);
});
