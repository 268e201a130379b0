import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {renderListeningApp} from '../../../test/openScreens';
import {pressButton, renderApp, runInAct} from '../../../test/renderApp';

describe('phases', () => {
  test('gives advice before the first session', async () => {
    await renderApp();

    expect(screen.getByText('Before your first night')).toBeOnTheScreen();
  });

  test('shows Starting until the recorder runs', async () => {
    const {device} = await renderApp();
    device.recorder.holdNextStart();

    await pressButton('Start');

    expect(screen.getByText('Starting…')).toBeOnTheScreen();
  });

  test('Stop during a start leaves the recorder off', async () => {
    const {device} = await renderApp();
    const releaseStart = device.recorder.holdNextStart();
    await pressButton('Start');

    await pressButton('Stop');
    await runInAct(releaseStart);

    expect(screen.getByText('Idle')).toBeOnTheScreen();
    expect(device.recorder.isCapturing()).toBe(false);
  });

  test('shows the current level while listening', async () => {
    await renderListeningApp();

    expect(screen.getByText('Listening')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current level, 35 dB')).toBeOnTheScreen();
  });

  test('counts the recording time from samples, without timers', async () => {
    const app = await renderListeningApp();
    app.device.clock.setTimersSuspended(true);

    await runInAct(() => app.emitNoise(14_000));

    expect(screen.getByText('0:14')).toBeOnTheScreen();
  });

  test('shows no level after Stop', async () => {
    await renderListeningApp();

    await pressButton('Stop');

    expect(screen.getByLabelText('No current level')).toBeOnTheScreen();
  });

  test('explains why the level is approximate', async () => {
    await renderApp();

    await pressButton('Approximate level');

    expect(
      screen.getByText('A phone isn’t a sound level meter'),
    ).toBeOnTheScreen();
  });
});

describe('threshold', () => {
  test.each([
    ['Raise the threshold', 'Threshold, 56 dB'],
    ['Lower the threshold', 'Threshold, 54 dB'],
  ])('"%s" changes it by 1 dB', async (buttonName, expectedLabel) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['Lower the threshold', 30],
    ['Raise the threshold', 100],
  ])('"%s" is disabled at %i dB', async (name, thresholdDb) => {
    await renderApp({settings: {thresholdDb}});

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  test('warns when the level cannot reach it', async () => {
    await renderApp({settings: {thresholdDb: 90}});

    await pressButton('Raise the threshold');

    expect(screen.getByText('Nothing will be recorded')).toBeOnTheScreen();
  });
});

describe('last session', () => {
  /** Has one incident before midnight, and stops after midnight. */
  function renderAfterNight() {
    return renderApp({
      device: createFakeDevice({
        startedAtMs: Date.parse('2026-03-09T23:59:00Z'),
      }),
      async arrange(app) {
        await app.controller.start();
        await app.emitQuiet(3000);
        await app.emitIncident(3000);
        await app.emitQuiet(60_000);
        await app.controller.stop();
      },
    });
  }

  test('shows its times, stop reason and figures', async () => {
    await renderAfterNight();

    expect(
      screen.getByRole('button', {
        name: 'Last session, 23:59 – 00:00, Stopped, Incidents 1, Average (Leq) 56.2 dB, Peak 70.0 dB',
      }),
    ).toBeOnTheScreen();
  });

  test('opens the day of its latest incident', async () => {
    await renderAfterNight();

    await pressButton(/^Last session/);

    expect(screen.getByText('Mon, 9 March')).toBeOnTheScreen();
  });

  test('today’s count opens today after another day was open', async () => {
    await renderAfterNight();
    await pressButton(/^Last session/);
    await pressButton('Monitor');

    await pressButton('No incidents today');

    expect(screen.getByText('Tue, 10 March')).toBeOnTheScreen();
  });

  test('counts only its own incidents', async () => {
    const app = await renderListeningApp();
    await runInAct(() => app.emitIncident());
    await pressButton('Stop');

    await pressButton('Start');
    await runInAct(() => app.emitQuiet(3000));
    await pressButton('Stop');

    expect(
      screen.getByRole('button', {name: /Incidents 0,/}),
    ).toBeOnTheScreen();
  });

  test('shows no levels for a session without samples', async () => {
    await renderApp();

    await pressButton('Start');
    await pressButton('Stop');

    expect(
      screen.getByRole('button', {name: /Average \(Leq\) –, Peak –$/}),
    ).toBeOnTheScreen();
  });

  test('is hidden during a session', async () => {
    await renderAfterNight();

    await pressButton('Start');

    expect(screen.queryByText('Last session')).toBeNull();
  });
});
