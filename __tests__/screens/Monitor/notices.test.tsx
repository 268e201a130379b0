import {screen} from '@testing-library/react-native';
import {MEGABYTE} from '@modules/clips/helpers/storageLimits';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {addIncidentWithClip} from '../../../test/addIncidentWithClip';
import {failOperations} from '../../../test/failOperations';
import {startMonitoring} from '../../../test/launchServices';
import {renderListeningApp} from '../../../test/openScreens';
import {
  pressButton,
  relaunchApp,
  renderApp,
  runInAct,
} from '../../../test/renderApp';

describe('interruption', () => {
  async function renderInterruptedApp() {
    const app = await renderListeningApp();
    await runInAct(() =>
      app.device.recorder.emitFault('silenced', {
        levelDb: 35,
        durationMs: 120_000,
      }),
    );
    return app;
  }

  test('dates the pause from the last sample', async () => {
    await renderInterruptedApp();

    expect(screen.getByText('Paused since 12:00')).toBeOnTheScreen();
  });

  test('shows no live level or curve', async () => {
    await renderInterruptedApp();

    expect(screen.getByLabelText('No current level')).toBeOnTheScreen();
    expect(screen.getByText('Nothing is being recorded')).toBeOnTheScreen();
  });

  test('Resume continues listening', async () => {
    await renderInterruptedApp();

    await pressButton('Resume');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('a failed Resume names the cause', async () => {
    const {device} = await renderInterruptedApp();
    device.recorder.failNextStart();

    await pressButton('Resume');

    expect(screen.getByText('The microphone didn’t start')).toBeOnTheScreen();
  });
});

test('explains a failed restart of the recorder', async () => {
  const app = await renderApp({
    async arrange({controller, emitQuiet}) {
      await controller.start();
      await emitQuiet(595_000);
    },
  });
  app.device.recorder.failNextStart();

  // The capture is replaced when it is 10 minutes old.
  await runInAct(() => app.emitQuiet(10_000));

  expect(screen.getByText(/couldn’t be restarted/)).toBeOnTheScreen();
});

test('explains a pause for playback, without Resume', async () => {
  const {controller} = await renderListeningApp();

  await runInAct(() => controller.setPlaybackActive(true));

  expect(screen.getByText('Paused while a clip plays')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
});

describe('revoked access', () => {
  async function renderRevokedApp() {
    const {device} = await renderListeningApp();
    await runInAct(() => {
      device.appLifecycle.setForeground(false);
      device.permissions.setMicrophoneStatus('denied');
      device.appLifecycle.setForeground(true);
    });
  }

  test('explains why monitoring stopped', async () => {
    await renderRevokedApp();

    expect(screen.getByText(/access was turned off/)).toBeOnTheScreen();
  });

  test('explains it at launch when the system killed the app for it', async () => {
    const {device} = await renderListeningApp();
    device.permissions.setMicrophoneStatus('denied');

    await relaunchApp(device);

    expect(screen.getByText(/access was turned off/)).toBeOnTheScreen();
  });

  test('removes the banner when access is granted again', async () => {
    await renderRevokedApp();

    await pressButton('Allow access');
    await pressButton('Allow');

    expect(screen.getByText('Idle')).toBeOnTheScreen();
    expect(screen.queryByText(/access was turned off/)).toBeNull();
  });
});

describe('session ended by the system', () => {
  async function renderAfterKill({platform = 'android', delayMs = 0} = {}) {
    const app = await startMonitoring({device: createFakeDevice({platform})});
    const device = app.device.relaunch();
    device.clock.skip(delayMs);
    return renderApp({device});
  }

  test('gives the date if it ended on an earlier day', async () => {
    await renderAfterKill({delayMs: 86_400_000});

    expect(
      screen.getByText('Not listening since Tue, 10 Mar · 12:00'),
    ).toBeOnTheScreen();
  });

  test('opens the system settings on Android', async () => {
    const {device} = await renderAfterKill();

    await pressButton('Open settings');

    expect(device.permissions.requests).toContain('settings');
  });

  test('gives the advice for iOS there', async () => {
    await renderAfterKill({platform: 'ios'});

    expect(screen.getByText(/don’t swipe Thudlog away/)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderAfterKill();

    await pressButton('Dismiss');

    expect(screen.queryByText(/Not listening since/)).toBeNull();
  });
});

test('says so when a record cannot be saved', async () => {
  const app = await renderListeningApp();
  failOperations(app.device, ({kind, isWrite}) => kind === 'store' && isWrite);

  await runInAct(() => app.emitIncident());

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});

describe('storage', () => {
  function renderWithFreeSpace(freeMegabytes: number) {
    const device = createFakeDevice();
    device.fileSystem.setFreeBytes(freeMegabytes * MEGABYTE);
    return renderListeningApp({device});
  }

  test.each([
    [300, 'Space for about 8 hours of listening'],
    [150, 'enough for about 3 hours'],
    [65, 'enough for less than an hour'],
    [40, 'Storage is full'],
  ])('with %i MB free, says "%s"', async (freeMegabytes, expectedText) => {
    await renderWithFreeSpace(freeMegabytes);

    expect(screen.getByText(expectedText, {exact: false})).toBeOnTheScreen();
  });

  test('shows no banner with enough space', async () => {
    await renderWithFreeSpace(1000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the banner opens the sheet that deletes old clips', async () => {
    await renderWithFreeSpace(150);

    await pressButton('Delete old clips');

    expect(screen.getByText('Delete clips older than')).toBeOnTheScreen();
  });

  test('deleting clips in that sheet removes the banner', async () => {
    const app = await renderWithFreeSpace(150);
    await pressButton('Stop');
    await runInAct(() =>
      addIncidentWithClip(app, {startedAt: '2026-01-01T02:00Z'}),
    );
    app.device.fileSystem.setFreeBytes(200 * MEGABYTE - 1);
    await pressButton('Delete old clips');

    await pressButton('Delete clips');
    await pressButton('Delete');

    expect(screen.queryByText('Storage is running low')).toBeNull();
  });
});
