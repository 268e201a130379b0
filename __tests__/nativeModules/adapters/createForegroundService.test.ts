const NOTIFICATION = {
  channelName: 'Listening',
  title: 'Listening for noise',
  body: 'Since 23:00',
  stopActionLabel: 'Stop',
};
const NOTIFEE_EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const ACTION_PRESS = 2;
const STOP_EVENT = {type: ACTION_PRESS, detail: {pressAction: {id: 'stop'}}};

/** Notifee reads the platform when it loads, so each test loads it again. */
function loadReactNative(platform: string) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  return reactNative;
}

function createService() {
  return require('@nativeModules/adapters/createForegroundService').createForegroundService();
}

/** Runs Notifee's own JavaScript, validators included, on a mock native module. */
function setUpAndroid() {
  const {AppRegistry, DeviceEventEmitter, NativeModules} =
    loadReactNative('android');
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    stopForegroundService: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((key, provider) => taskProviders.set(key, provider));
  const service = createService();
  const stopListener = jest.fn();
  service.onStopRequested(stopListener);
  return {
    service,
    nativeModule,
    stopListener,
    runHeadlessTask: (key, data) => taskProviders.get(key)()(data),
    emitForegroundEvent: event => DeviceEventEmitter.emit(NOTIFEE_EVENT, event),
  };
}

function getPromiseState(promise: Promise<unknown>) {
  return Promise.race([
    promise.then(() => 'resolved'),
    new Promise(resolve => setImmediate(resolve, 'pending')),
  ]);
}

test("runs on iOS without Notifee's native module", async () => {
  loadReactNative('ios');

  await expect(createService().start(NOTIFICATION)).resolves.toBeUndefined();
});

describe('on Android', () => {
  test('starts a microphone service with an ongoing notification', async () => {
    const {service, nativeModule} = setUpAndroid();

    await service.start(NOTIFICATION);

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Listening for noise',
      body: 'Since 23:00',
      android: {
        asForegroundService: true,
        // ServiceInfo.FOREGROUND_SERVICE_TYPE_MICROPHONE
        foregroundServiceTypes: [128],
        ongoing: true,
        autoCancel: false,
        smallIcon: 'ic_notification',
        pressAction: {launchActivity: 'default'},
        actions: [{title: 'Stop', pressAction: {id: 'stop'}}],
      },
    });
  });

  test('uses a channel without sound or vibration', async () => {
    const {service, nativeModule} = setUpAndroid();

    await service.start(NOTIFICATION);

    const [{sound, vibration}] = nativeModule.createChannel.mock.lastCall;
    expect({sound, vibration}).toEqual({sound: undefined, vibration: false});
  });

  test('updates the notification under the same id', async () => {
    const {service, nativeModule} = setUpAndroid();
    await service.start(NOTIFICATION);

    await service.update({...NOTIFICATION, title: 'Paused'});

    const [[first], [second]] = nativeModule.displayNotification.mock.calls;
    expect(second).toMatchObject({id: first.id, title: 'Paused'});
  });

  test('does not restart the service for an update after a stop', async () => {
    const {service, nativeModule} = setUpAndroid();
    await service.start(NOTIFICATION);

    await Promise.all([service.stop(), service.update(NOTIFICATION)]);

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('does not start the service for an update after a failed start', async () => {
    const {service, nativeModule} = setUpAndroid();
    nativeModule.displayNotification.mockRejectedValueOnce(new Error('denied'));
    await expect(service.start(NOTIFICATION)).rejects.toThrow('denied');

    await service.update(NOTIFICATION);

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('stops the service after a pending start', async () => {
    const {service, nativeModule} = setUpAndroid();

    await Promise.all([service.start(NOTIFICATION), service.stop()]);

    const [startOrder] =
      nativeModule.displayNotification.mock.invocationCallOrder;
    const [stopOrder] =
      nativeModule.stopForegroundService.mock.invocationCallOrder;
    expect(stopOrder).toBeGreaterThan(startOrder);
  });

  test('keeps the service task pending while the service runs', async () => {
    const {service, runHeadlessTask} = setUpAndroid();
    await service.start(NOTIFICATION);

    const task = runHeadlessTask(SERVICE_TASK, {});

    await expect(getPromiseState(task)).resolves.toBe('pending');
  });

  test('finishes the service task at a stop', async () => {
    const {service, runHeadlessTask} = setUpAndroid();
    await service.start(NOTIFICATION);
    const task = runHeadlessTask(SERVICE_TASK, {});

    await service.stop();

    await expect(getPromiseState(task)).resolves.toBe('resolved');
  });

  test('reports the Stop action in the foreground', () => {
    const {stopListener, emitForegroundEvent} = setUpAndroid();

    emitForegroundEvent(STOP_EVENT);

    expect(stopListener).toHaveBeenCalledTimes(1);
  });

  test('reports the Stop action in the background', async () => {
    const {stopListener, runHeadlessTask} = setUpAndroid();

    await runHeadlessTask(NOTIFEE_EVENT, STOP_EVENT);

    expect(stopListener).toHaveBeenCalledTimes(1);
  });

  test('ignores a press on the notification itself', () => {
    const {stopListener, emitForegroundEvent} = setUpAndroid();

    emitForegroundEvent({type: 1, detail: {pressAction: {id: 'default'}}});

    expect(stopListener).not.toHaveBeenCalled();
  });
});
