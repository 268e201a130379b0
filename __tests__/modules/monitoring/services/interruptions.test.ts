import {sumIntervalsMs} from '@modules/monitoring/helpers/sumIntervalsMs';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {flushPromises} from '../../../../dev/fakes/flushPromises';
import {
  ALL_DATES,
  LOUD_DB,
  QUIET_DB,
  SETTLE_MS,
  startMonitoring,
} from '../../../../test/launchServices';

const START_MS = Date.parse('2026-03-10T12:00:00Z');

const emitFault = (app, fault, durationMs, levelDb = QUIET_DB) =>
  app.device.recorder.emitFault(fault, {levelDb, durationMs});
const getMonitoredMs = app =>
  sumIntervalsMs(app.sessionRepository.listMonitoredIntervals(ALL_DATES));

describe.each([
  ['samples stop during an alarm', 'ios', 'stalled'],
  ['the level stays at -160 during a call', 'android', 'silenced'],
])('when %s', (_, platform, fault) => {
  const start = () => startMonitoring({device: createFakeDevice({platform})});

  test('monitoring pauses, dated from the last sample', async () => {
    const app = await start();

    await emitFault(app, fault, 6000);

    expect(app.getStatus()).toEqual({
      phase: 'paused',
      reason: 'interruption',
      pauseStartMs: START_MS + 3000,
    });
  });

  test('4 s is no interruption', async () => {
    const app = await start();

    await emitFault(app, fault, 4000);
    await app.emitQuiet(3000);

    expect(app.getStatus()).toEqual({phase: 'listening'});
  });

  test('the open incident is saved with its clip', async () => {
    const app = await start();
    await app.emitNoise(2000);

    await emitFault(app, fault, 7000);

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('monitoring does not resume by itself', async () => {
    const app = await start();
    await emitFault(app, fault, 6000);

    await app.emitIncident();

    expect([app.getStatus().phase, app.listIncidents()]).toEqual([
      'paused',
      [],
    ]);
  });

  test('resuming continues the session and stores the pause', async () => {
    const app = await start();
    await emitFault(app, fault, 60_000);

    await app.controller.start();
    await app.emitQuiet(3000);
    await app.controller.stop();

    expect(app.listSessions()).toMatchObject([
      {
        pauseIntervals: [
          {
            reason: 'interruption',
            startedAt: '2026-03-10T12:00:03.000Z',
            endedAt: '2026-03-10T12:01:03.500Z',
          },
        ],
      },
    ]);
  });

  test('the pause counts toward neither Leq nor monitored time', async () => {
    const app = await start();
    await emitFault(app, fault, 60_000);

    await app.controller.stop();

    expect(app.listSessions()[0].leqDb).toBeCloseTo(QUIET_DB);
    expect(getMonitoredMs(app)).toBe(3000);
  });

  test('a resume that fails stays paused', async () => {
    const app = await start();
    await emitFault(app, fault, 6000);
    app.device.recorder.failNextStart();

    await app.controller.start();

    expect(app.getStatus().phase).toBe('paused');
  });
});

test('a call behind a locked Android screen changes the notification', async () => {
  const app = await startMonitoring();
  app.lockScreen();

  await emitFault(app, 'silenced', 6000);

  expect(app.device.foregroundService.getNotification().title).toBe(
    'Listening is paused',
  );
});

test('the notification follows a language change', async () => {
  const app = await startMonitoring();

  app.settingsRepository.updateSettings({locale: 'ko'});
  await flushPromises();

  expect(app.device.foregroundService.getNotification().title).toMatch(
    /[가-힣]/,
  );
});

test('a suspended iOS app notices the interruption on its return', async () => {
  const app = await startMonitoring({
    device: createFakeDevice({platform: 'ios'}),
  });
  app.lockScreen();
  app.device.recorder.setFault('stalled');
  await app.emitQuiet(600_000);

  app.device.clock.setTimersSuspended(false);
  app.device.appLifecycle.setForeground(true);
  await app.emitQuiet(2000);

  expect(app.getStatus()).toEqual({
    phase: 'paused',
    reason: 'interruption',
    pauseStartMs: START_MS + 3000,
  });
});

test('a meter that stops while the file grows pauses monitoring after 30 s', async () => {
  const app = await startMonitoring();

  await emitFault(app, 'meterStopped', 32_000);

  expect(app.getStatus().phase).toBe('paused');
});

describe.each(['android', 'ios'])(
  'a JS thread blocked for 8 s on %s',
  platform => {
    test('is no interruption', async () => {
      const app = await startMonitoring({device: createFakeDevice({platform})});

      await emitFault(app, 'threadBlocked', 8000);
      await app.emitQuiet(SETTLE_MS);
      await app.controller.stop();

      expect(app.listSessions()).toMatchObject([
        {pauseIntervals: [], sampleCount: 175},
      ]);
    });

    test('keeps the time and the onset of an incident within it', async () => {
      const app = await startMonitoring({device: createFakeDevice({platform})});

      await emitFault(app, 'threadBlocked', 8000, LOUD_DB);
      await app.emitQuiet(SETTLE_MS);

      const [incident] = app.listIncidents();
      expect(incident).toMatchObject({
        startedAt: '2026-03-10T12:00:03.000Z',
        durationMs: 8000,
      });
      expect(await app.getOnsetErrorMs(incident)).toBeLessThan(100);
    });
  },
);

describe('revoked access', () => {
  test('stops monitoring on the return to the foreground', async () => {
    const app = await startMonitoring();
    app.device.appLifecycle.setForeground(false);
    app.device.permissions.setMicrophoneStatus('denied');

    app.device.appLifecycle.setForeground(true);
    await flushPromises();

    expect(app.listSessions()).toMatchObject([
      {stopReason: 'permissionRevoked'},
    ]);
    expect(app.getNotice()).toEqual({
      kind: 'permissionRevoked',
      endedAtMs: START_MS + 3000,
    });
  });

  test('is told apart from a call when the microphone goes silent', async () => {
    const app = await startMonitoring();
    app.device.permissions.setMicrophoneStatus('denied');

    await emitFault(app, 'silenced', 6000);

    expect([app.getStatus().phase, app.getNotice().kind]).toEqual([
      'idle',
      'permissionRevoked',
    ]);
  });

  test('is named at launch when the system killed the app for it', async () => {
    const app = await startMonitoring();
    app.device.permissions.setMicrophoneStatus('denied');

    const relaunched = await app.relaunch();

    expect(relaunched.getNotice().kind).toBe('permissionRevoked');
  });
});
