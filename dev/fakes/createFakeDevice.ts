import {BehaviorSubject} from 'rxjs';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {PermissionStatus} from '@nativeModules/Permissions';
import {createFakeArchiver} from './createFakeArchiver';
import {createFakeAudioPlayer} from './createFakeAudioPlayer';
import {createFakeClock, type SimulatedTime} from './createFakeClock';
import {createFakeDatePicker} from './createFakeDatePicker';
import {createFakeDisk, type FakeDisk} from './createFakeDisk';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeForegroundService} from './createFakeForegroundService';
import {
  createFakePermissions,
  type PermissionState,
} from './createFakePermissions';
import {createFakeProcess} from './createFakeProcess';
import {createFakeRecorder} from './createFakeRecorder';
import {createFakeShareSheet} from './createFakeShareSheet';
import {
  createFakeStores,
  mapStoreIds,
  type StoreContents,
} from './createFakeStores';

const DEFAULT_STARTED_AT_MS = Date.parse('2026-03-10T12:00:00Z');

interface FakeDeviceOptions {
  platform?: DeviceInfo['platform'];
  startedAtMs?: number;
  microphoneStatus?: PermissionStatus;
  languageCodes?: string[];
  isOnline?: boolean;
}

/** Everything that outlives a process. */
interface DeviceState {
  deviceInfo: DeviceInfo;
  disk: FakeDisk;
  isOnline: boolean;
  permissionState: PermissionState;
  storeContents: StoreContents;
  time: SimulatedTime;
}

export type FakeDevice = ReturnType<typeof createServices> & {
  /** Kills this process if it is alive, and starts a new one. */
  relaunch(): FakeDevice;
};

/** Returns NativeServices with each fake's controls, in the foreground. */
export function createFakeDevice({
  platform = 'android',
  startedAtMs = DEFAULT_STARTED_AT_MS,
  microphoneStatus = 'granted',
  languageCodes = ['en'],
  isOnline = true,
}: FakeDeviceOptions = {}): FakeDevice {
  return launchProcess({
    deviceInfo: {
      platform,
      osVersion: platform === 'ios' ? '18.0' : '15',
      getLanguageCodes: () => languageCodes,
    },
    disk: createFakeDisk(),
    isOnline,
    permissionState: {microphoneStatus},
    storeContents: mapStoreIds(() => new Map()),
    time: {originMs: startedAtMs, elapsedMs: 0},
  });
}

function launchProcess(state: DeviceState): FakeDevice {
  const services = createServices(state) satisfies NativeServices;
  return {
    ...services,
    relaunch() {
      services.kill();
      return launchProcess({
        ...state,
        isOnline: services.networkStatus.isOnline$.getValue(),
      });
    },
  };
}

function createServices(state: DeviceState) {
  const {deviceInfo, disk, storeContents} = state;
  const {platform} = deviceInfo;
  const appProcess = createFakeProcess();
  const isForeground$ = new BehaviorSubject(true);
  const isOnline$ = new BehaviorSubject(state.isOnline);
  const appLifecycle = {
    isForeground$,
    setForeground: (isForeground: boolean) => isForeground$.next(isForeground),
  };
  const clock = createFakeClock(state.time, appProcess);
  const fileSystem = createFakeFileSystem(disk, appProcess);
  const permissions = createFakePermissions(state.permissionState, platform);
  const system = {appLifecycle, appProcess, permissions, platform};
  const foregroundService = createFakeForegroundService(system);
  const audioPlayer = createFakeAudioPlayer(disk, clock);
  let errorListener: ((error: unknown) => void) | undefined;

  return {
    appLifecycle,
    archiver: createFakeArchiver(disk, appProcess),
    audioPlayer,
    clock,
    datePicker: createFakeDatePicker(platform),
    deviceInfo,
    fileSystem,
    foregroundService,
    globalErrors: {
      setListener(listener: (error: unknown) => void) {
        errorListener = listener;
      },
      emitError: (error: unknown) => errorListener?.(error),
    },
    networkStatus: {
      isOnline$,
      setOnline: (isOnline: boolean) => isOnline$.next(isOnline),
    },
    permissions,
    recorder: createFakeRecorder({
      ...system,
      audioPlayer,
      clock,
      disk,
      fileSystem,
      foregroundService,
    }),
    shareSheet: createFakeShareSheet(disk),
    stores: createFakeStores(storeContents, appProcess),
    /** Direct access to the stored data, which bypasses the operation hook. */
    disk,
    storeContents,
    /**
     * A forced close. The capture ends mid-frame, no timer or sample fires,
     * store writes are ignored and file operations reject.
     */
    kill: appProcess.kill,
    isAlive: appProcess.isAlive,
    onOperation: appProcess.onOperation,
    setOperationHook: appProcess.setOperationHook,
  };
}
