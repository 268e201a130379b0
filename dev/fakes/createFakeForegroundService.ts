import {createEmitter} from '@helpers/createEmitter';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {AppLifecycle} from '@nativeModules/AppLifecycle';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';
import type {
  ForegroundService,
  ServiceNotification,
} from '@nativeModules/ForegroundService';
import {createCallFaults} from './createCallFaults';
import type {FakePermissions} from './createFakePermissions';
import type {FakeProcess} from './createFakeProcess';
import {flushPromises} from './flushPromises';

export interface FakeForegroundService extends ForegroundService {
  /** Every change of the notification, in order. null is its removal. */
  readonly history: (ServiceNotification | null)[];
  /** null while the service is not running, so always on iOS. */
  getNotification(): ServiceNotification | null;
  pressStop(): Promise<void>;
  failNextStart(error?: Error): void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  appProcess: FakeProcess;
  permissions: FakePermissions;
  platform: DeviceInfo['platform'];
}

export function createFakeForegroundService({
  appLifecycle,
  appProcess,
  permissions,
  platform,
}: Dependencies): FakeForegroundService {
  const history: FakeForegroundService['history'] = [];
  const stopRequests = createEmitter();
  const startFaults = createCallFaults('ForegroundService.start');
  const enqueueTask = createTaskQueue();
  const getNotification = () => history[history.length - 1] ?? null;

  function removeNotification() {
    if (getNotification()) {
      history.push(null);
    }
  }

  async function startService(notification: ServiceNotification) {
    await startFaults.applyFaults();
    if (platform === 'ios' || !appProcess.isAlive()) {
      return;
    }
    if (!appLifecycle.isForeground$.getValue()) {
      throw new Error('A microphone service cannot start in the background');
    }
    if (permissions.getMicrophoneStatus() !== 'granted') {
      throw new Error('A microphone service requires RECORD_AUDIO');
    }
    history.push(notification);
  }

  async function updateService(notification: ServiceNotification) {
    if (getNotification()) {
      history.push(notification);
    }
  }

  appProcess.onKill(removeNotification);

  return {
    history,
    getNotification,
    failNextStart: startFaults.failNext,
    onStopRequested: stopRequests.subscribe,
    start: notification => enqueueTask(() => startService(notification)),
    update: notification => enqueueTask(() => updateService(notification)),
    stop: () => enqueueTask(async () => removeNotification()),
    async pressStop() {
      if (!getNotification()) {
        throw new Error('The foreground service is not running');
      }
      stopRequests.emit();
      await flushPromises();
    },
  };
}
