import type {i18n as I18n} from 'i18next';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {ValueObservable} from '@helpers/ValueObservable';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {ServiceNotification} from '@nativeModules/ForegroundService';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {MonitoringStatus} from '../types/MonitoringStatus';

/** Runs the foreground service and keeps its notification true to the status. */
export interface ServiceNotifier {
  /** Resolves with false if the service could not start. */
  startService(): Promise<boolean>;
  stopService(): Promise<void>;
}

interface Dependencies {
  native: NativeServices;
  status$: ValueObservable<MonitoringStatus>;
  i18n: I18n;
  crashSink: CrashSink;
}

export function createServiceNotifier({
  native: {appLifecycle, deviceInfo, foregroundService},
  status$,
  i18n,
  crashSink,
}: Dependencies): ServiceNotifier {
  // An update that overtook stop() would leave a notification behind.
  const enqueue = createTaskQueue();
  let shownNotification: ServiceNotification | null = null;

  function createNotification(): ServiceNotification {
    const variant = getNotificationVariant(status$.getValue());
    return {
      channelName: i18n.t('notification.channelName'),
      title: i18n.t(`notification.${variant}.title`),
      body: i18n.t(`notification.${variant}.body`),
      stopActionLabel: i18n.t('notification.stop'),
    };
  }

  async function updateNotification() {
    const notification = createNotification();
    if (shownNotification && shownNotification.body !== notification.body) {
      await foregroundService.update(notification);
      shownNotification = notification;
    }
  }

  const requestUpdate = () =>
    enqueue(updateNotification).catch(crashSink.report);
  status$.subscribe(requestUpdate);
  i18n.on('languageChanged', requestUpdate);

  return {
    startService: () =>
      enqueue(async () => {
        // Android terminates an app that starts this service in the background.
        if (
          deviceInfo.platform === 'android' &&
          !appLifecycle.isForeground$.getValue()
        ) {
          return false;
        }
        const notification = createNotification();
        try {
          await foregroundService.start(notification);
        } catch (error) {
          crashSink.report(error);
          return false;
        }
        shownNotification = notification;
        return true;
      }),
    stopService: () =>
      enqueue(async () => {
        shownNotification = null;
        await foregroundService.stop().catch(crashSink.report);
      }),
  };
}

function getNotificationVariant(status: MonitoringStatus) {
  if (status.phase !== 'paused') {
    return 'listening';
  }
  return status.reason === 'playback' ? 'playback' : 'interrupted';
}
