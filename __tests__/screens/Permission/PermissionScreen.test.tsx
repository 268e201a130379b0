import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {failOperations} from '../../../test/failOperations';
import {
  pressButton,
  relaunchApp,
  renderApp,
  runInAct,
} from '../../../test/renderApp';

function renderFirstLaunch(options = {}) {
  return renderApp({
    device: createFakeDevice({microphoneStatus: 'denied', ...options}),
  });
}

function grantInSystemSettings({appLifecycle, permissions}) {
  return runInAct(() => {
    appLifecycle.setForeground(false);
    permissions.setMicrophoneStatus('granted');
    appLifecycle.setForeground(true);
  });
}

function expectMonitorScreen() {
  expect(screen.getByRole('heading', {name: 'Monitor'})).toBeOnTheScreen();
}

describe('first launch', () => {
  test('discloses the temporary recording', async () => {
    await renderFirstLaunch();

    expect(screen.getByText(/Records to a temporary file/)).toBeOnTheScreen();
  });

  test('explains notifications on Android', async () => {
    await renderFirstLaunch();

    expect(screen.getByText('Notifications')).toBeOnTheScreen();
  });

  test('explains the locked screen instead on iOS', async () => {
    await renderFirstLaunch({platform: 'ios'});

    expect(screen.getByText('Works while locked')).toBeOnTheScreen();
    expect(screen.queryByText('Notifications')).toBeNull();
  });

  test('opens on Monitor if access is already granted', async () => {
    await renderFirstLaunch({microphoneStatus: 'granted'});

    expectMonitorScreen();
  });

  test('opens on Permission if the access check fails', async () => {
    const device = createFakeDevice();
    jest
      .spyOn(device.permissions, 'checkMicrophone')
      .mockRejectedValue(new Error('check failed'));

    await renderApp({device});

    expect(screen.getByRole('button', {name: 'Allow'})).toBeOnTheScreen();
  });

  test('does not ask at the next launch after "Not now"', async () => {
    const {device} = await renderFirstLaunch();
    await pressButton('Not now');

    await relaunchApp(device);

    expectMonitorScreen();
  });

  test('"Not now" opens Monitor even if the store rejects writes', async () => {
    const {device} = await renderFirstLaunch();
    failOperations(device, ({kind, isWrite}) => kind === 'store' && isWrite);

    await pressButton('Not now');

    expectMonitorScreen();
  });
});

describe('Allow', () => {
  test('requests the microphone and then notifications', async () => {
    const {device} = await renderFirstLaunch();

    await pressButton('Allow');

    expect(device.permissions.requests).toEqual([
      'microphone',
      'notifications',
    ]);
  });

  test('opens Monitor without starting a session', async () => {
    await renderFirstLaunch();
    await pressButton('Not now');
    await pressButton('Start');

    await pressButton('Allow');

    expect(screen.getByText('Idle')).toBeOnTheScreen();
  });

  test('opens Monitor if the notification request fails', async () => {
    const {device} = await renderFirstLaunch();
    jest
      .spyOn(device.permissions, 'requestNotifications')
      .mockRejectedValue(new Error('request failed'));

    await pressButton('Allow');

    expectMonitorScreen();
  });

  test('says so if the microphone request fails', async () => {
    const {device} = await renderFirstLaunch();
    jest
      .spyOn(device.permissions, 'requestMicrophone')
      .mockRejectedValue(new Error('request failed'));

    await pressButton('Allow');

    expect(screen.getByText(/didn’t show the request/)).toBeOnTheScreen();
  });

  test('explains a denial', async () => {
    const {device} = await renderFirstLaunch();
    device.permissions.setNextAnswer('denied');

    await pressButton('Allow');

    expect(screen.getByText('Thudlog needs the microphone')).toBeOnTheScreen();
  });
});

describe('blocked access', () => {
  test('opens the system settings on iOS', async () => {
    const {device} = await renderFirstLaunch({
      platform: 'ios',
      microphoneStatus: 'blocked',
    });

    await pressButton('Open settings');

    expect(device.permissions.requests).toEqual(['settings']);
  });

  test('stays blocked on Android, whose check reports denied', async () => {
    const {device} = await renderFirstLaunch({microphoneStatus: 'blocked'});
    await pressButton('Allow');

    await runInAct(() => device.appLifecycle.setForeground(false));
    await runInAct(() => device.appLifecycle.setForeground(true));

    expect(
      screen.getByRole('button', {name: 'Open settings'}),
    ).toBeOnTheScreen();
  });

  test('opens Monitor on return from the system settings with access', async () => {
    const {device} = await renderFirstLaunch({microphoneStatus: 'blocked'});
    await pressButton('Allow');

    await grantInSystemSettings(device);

    expectMonitorScreen();
  });
});

describe('notification prompt', () => {
  test('appears on Monitor after access is granted in the system settings', async () => {
    const {device} = await renderFirstLaunch();
    await pressButton('Not now');

    await grantInSystemSettings(device);

    expect(device.permissions.requests).toEqual(['notifications']);
  });

  test('does not appear again at the next launch', async () => {
    const firstLaunch = await renderFirstLaunch();
    await pressButton('Allow');

    const {device} = await relaunchApp(firstLaunch.device);

    expect(device.permissions.requests).toEqual([]);
  });
});

describe('start failure', () => {
  test.each([
    ['The microphone didn’t start', device => device.recorder.failNextStart()],
    [
      'Android didn’t allow listening',
      device => device.foregroundService.failNextStart(),
    ],
    [
      'Audio can’t be saved',
      device =>
        failOperations(device, ({kind, isWrite}) => kind === 'file' && isWrite),
    ],
  ])('names the cause "%s"', async (name, injectFailure) => {
    const {device} = await renderApp();
    injectFailure(device);

    await pressButton('Start');

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });

  async function renderFailure(buttonName = 'Start') {
    const {device} = await renderApp();
    device.recorder.failNextStart();
    await pressButton(buttonName);
    return device;
  }

  test('"Not now" returns to an idle Monitor', async () => {
    await renderFailure();

    await pressButton('Not now');

    expect(screen.getByText('Idle')).toBeOnTheScreen();
  });

  test('"Try again" starts the session', async () => {
    await renderFailure();

    await pressButton('Try again');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('"Try again" after "Suggest a level" measures the room', async () => {
    await renderFailure('Suggest a level');

    await pressButton('Try again');

    expect(screen.getByText('Measuring your room')).toBeOnTheScreen();
  });

  test('"Try again" says so when it fails too', async () => {
    const device = await renderFailure();
    device.recorder.failNextStart();

    await pressButton('Try again');

    expect(screen.getByText('That still didn’t work.')).toBeOnTheScreen();
  });

  test('"Try again" asks for access that was revoked meanwhile', async () => {
    const device = await renderFailure();
    device.permissions.setMicrophoneStatus('denied');

    await pressButton('Try again');

    expect(screen.getByRole('button', {name: 'Allow'})).toBeOnTheScreen();
  });
});
