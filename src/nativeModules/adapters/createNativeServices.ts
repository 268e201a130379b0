import {Platform} from 'react-native';
import {createSound} from 'react-native-nitro-sound';
import {addInterruptionDetection} from '../addInterruptionDetection';
import type {NativeServices} from '../NativeServices';
import {SAMPLE_INTERVAL_MS} from '../Recorder';
import {createAppLifecycle} from './createAppLifecycle';
import {createArchiver} from './createArchiver';
import {createAudioPlayer} from './createAudioPlayer';
import {createDeviceInfo} from './createDeviceInfo';
import {createFileSystem} from './createFileSystem';
import {createForegroundService} from './createForegroundService';
import {createGlobalErrors} from './createGlobalErrors';
import {
  createKeyValueStores,
  STORE_DIRECTORY_NAME,
} from './createKeyValueStores';
import {createNetworkStatus} from './createNetworkStatus';
import {createPermissions} from './createPermissions';
import {createRecorderDriver} from './createRecorderDriver';
import {createShareSheet} from './createShareSheet';
import {createSystemClock} from './createSystemClock';
import {SystemDatePicker} from './SystemDatePicker';

export function createNativeServices(): NativeServices {
  const appLifecycle = createAppLifecycle();
  const clock = createSystemClock();
  const fileSystem = createFileSystem();

  // This excludes the store from iOS backups. Nothing waits for it, so a
  // failure reaches GlobalErrors as an unhandled rejection.
  fileSystem.makeDirectory(
    `${fileSystem.documentDirectory}/${STORE_DIRECTORY_NAME}`,
  );

  // The recorder and the player share one instance: the patched iOS player
  // keeps the audio session's category only for a capture of its own instance.
  const sound = createSound();
  // One interval, in seconds, serves level samples and playback progress.
  sound.setSubscriptionDuration(SAMPLE_INTERVAL_MS / 1000);

  return {
    appLifecycle,
    archiver: createArchiver(fileSystem),
    audioPlayer: createAudioPlayer(sound),
    clock,
    datePicker: {
      presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
      Component: SystemDatePicker,
    },
    deviceInfo: createDeviceInfo(),
    fileSystem,
    foregroundService: createForegroundService(),
    globalErrors: createGlobalErrors(),
    networkStatus: createNetworkStatus(),
    permissions: createPermissions(),
    recorder: addInterruptionDetection(createRecorderDriver(sound), {
      appLifecycle,
      clock,
      fileSystem,
    }),
    shareSheet: createShareSheet(),
    stores: createKeyValueStores(),
  };
}
