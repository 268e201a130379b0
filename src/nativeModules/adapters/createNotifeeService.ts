import notifee, {
  AndroidCategory,
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import {createEmitter} from '@helpers/createEmitter';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {
  ForegroundService,
  ServiceNotification,
} from '../ForegroundService';

const CHANNEL_ID = 'monitoring';
const NOTIFICATION_ID = 'monitoring';
const STOP_ACTION_ID = 'stop';
/** Notifee opens the main activity for a press action with this id. */
const OPEN_APP_ACTION_ID = 'default';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON_NAME = 'ic_notification';

/**
 * Registers the service task and the event handlers, so it must run while
 * index.js is evaluated, before Android delivers a headless task.
 */
export function createNotifeeService(): ForegroundService {
  const stopRequests = createEmitter();
  // A notification displayed after a stop would start the service again.
  const enqueueTask = createTaskQueue();
  /** Pending while the service runs: Notifee ends the service when it settles. */
  let serviceTask = Promise.resolve();
  let finishServiceTask: (() => void) | null = null;

  function handleEvent({type, detail}: Event) {
    if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === STOP_ACTION_ID
    ) {
      stopRequests.emit();
    }
  }

  notifee.registerForegroundService(() => serviceTask);
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  async function startService(notification: ServiceNotification) {
    if (!finishServiceTask) {
      serviceTask = new Promise(resolve => {
        finishServiceTask = resolve;
      });
    }
    try {
      await displayNotification(notification);
    } catch (error) {
      await stopService();
      throw error;
    }
  }

  async function updateService(notification: ServiceNotification) {
    if (finishServiceTask) {
      await displayNotification(notification);
    }
  }

  async function stopService() {
    finishServiceTask?.();
    finishServiceTask = null;
    await notifee.stopForegroundService();
  }

  return {
    start: notification => enqueueTask(() => startService(notification)),
    update: notification => enqueueTask(() => updateService(notification)),
    stop: () => enqueueTask(stopService),
    onStopRequested: stopRequests.subscribe,
  };
}

/** The notification is silent, because the microphone would record an alert. */
async function displayNotification({
  channelName,
  title,
  body,
  stopActionLabel,
}: ServiceNotification) {
  // Creating an existing channel renames it, which follows a language change.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    // Android may hide a notification of lower importance from the lock screen.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    lights: false,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      category: AndroidCategory.SERVICE,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: SMALL_ICON_NAME,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Android 7 has no channels. Notifee's default, ALL, includes sound and
      // vibration, and it rejects an empty list.
      defaults: [AndroidDefaults.LIGHTS],
      pressAction: {id: OPEN_APP_ACTION_ID},
      actions: [{title: stopActionLabel, pressAction: {id: STOP_ACTION_ID}}],
    },
  });
}
