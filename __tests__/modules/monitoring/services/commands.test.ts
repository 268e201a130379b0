import fc from 'fast-check';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {flushPromises} from '../../../../dev/fakes/flushPromises';
import {failOperations} from '../../../../test/failOperations';
import {
  launchServices,
  QUIET_DB,
  startMonitoring,
} from '../../../../test/launchServices';

describe('Start', () => {
  test('goes through starting, listening and recording', async () => {
    const app = await launchServices();
    const phases = new Set();
    app.controller.status$.subscribe(({phase}) => phases.add(phase));

    await app.controller.start();
    await app.emitNoise(2000);

    expect([...phases]).toEqual(['idle', 'starting', 'listening', 'recording']);
  });

  test('does not touch the recorder without microphone access', async () => {
    const app = await launchServices({
      device: createFakeDevice({microphoneStatus: 'denied'}),
    });

    expect(await app.controller.start()).toEqual({
      outcome: 'permissionMissing',
    });
    expect(app.device.recorder.startedPaths).toEqual([]);
  });

  const failures = [
    ['microphoneUnavailable', device => device.recorder.failNextStart()],
    [
      'backgroundServiceFailed',
      device => device.foregroundService.failNextStart(),
    ],
    [
      'backgroundServiceFailed',
      device => device.appLifecycle.setForeground(false),
    ],
    [
      'storageUnavailable',
      device =>
        failOperations(device, ({method}) => method === 'makeDirectory'),
    ],
  ];

  test.each(failures)('names the cause %s', async (failure, injectFault) => {
    const app = await launchServices();
    injectFault(app.device);

    expect(await app.controller.start()).toEqual({outcome: 'failed', failure});
  });

  test.each(failures)(
    'leaves nothing running after %s',
    async (_, injectFault) => {
      const app = await launchServices();
      injectFault(app.device);

      await app.controller.start();

      expect(app.getStatus()).toEqual({phase: 'idle'});
      expect(app.device.foregroundService.getNotification()).toBeNull();
      expect(app.sessionRepository.listCheckpoints()).toEqual([]);
    },
  );

  test('twice opens one capture', async () => {
    const app = await launchServices();

    await Promise.all([app.controller.start(), app.controller.start()]);

    expect(app.device.recorder.startedPaths).toHaveLength(1);
  });
});

describe('Stop', () => {
  test('stores the session with its totals', async () => {
    const app = await startMonitoring();

    await app.controller.stop();

    expect(app.listSessions()).toEqual([
      {
        id: expect.any(String),
        startedAt: '2026-03-10T12:00:00.000Z',
        endedAt: '2026-03-10T12:00:03.000Z',
        state: 'stopped',
        stopReason: 'user',
        leqDb: expect.closeTo(QUIET_DB),
        peakDb: QUIET_DB,
        sampleCount: 25,
        energySum: expect.closeTo(25 * 10 ** (QUIET_DB / 10)),
        pauseIntervals: [],
      },
    ]);
  });

  test('stores no Leq for a session without samples', async () => {
    const app = await launchServices();
    await app.controller.start();

    await app.controller.stop();

    expect(app.listSessions()).toMatchObject([
      {leqDb: null, peakDb: null, sampleCount: 0},
    ]);
  });

  test('deletes the capture', async () => {
    const app = await startMonitoring();
    await app.emitIncident();

    await app.controller.stop();

    expect(app.listTemporaryFiles()).toEqual([]);
  });

  test('during a start leaves the recorder stopped', async () => {
    const app = await launchServices();
    const releaseStart = app.device.recorder.holdNextStart();
    app.controller.start();
    await flushPromises();

    const stopCompletion = app.controller.stop();
    releaseStart();
    await stopCompletion;

    expect([app.getStatus().phase, app.device.recorder.isCapturing()]).toEqual([
      'idle',
      false,
    ]);
  });

  test('during an extraction keeps the clip', async () => {
    const app = await startMonitoring();
    const stopCompletions = [];
    app.device.onOperation(({method}) => {
      if (method === 'writeBase64') {
        stopCompletions.push(app.controller.stop());
      }
    });

    await app.emitIncident();
    await Promise.all(stopCompletions);

    expect(app.getStatus().phase).toBe('idle');
    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('from the notification ends the session behind a locked screen', async () => {
    const app = await startMonitoring();
    app.lockScreen();

    await app.device.foregroundService.pressStop();

    expect(app.listSessions()).toMatchObject([{stopReason: 'user'}]);
  });
});

test('any sequence of rapid taps ends in the state of the last tap', async () => {
  const taps = fc.array(
    fc.record({
      command: fc.constantFrom('start', 'stop'),
      delayMs: fc.constantFrom(0, 0, 100, 1700),
    }),
    {minLength: 1, maxLength: 8},
  );

  await fc.assert(
    fc.asyncProperty(taps, async sequence => {
      const app = await launchServices();
      for (const {command, delayMs} of sequence) {
        app.controller[command]();
        if (delayMs > 0) {
          await app.emitNoise(delayMs);
        }
      }
      await flushPromises();

      const expectedCount = sequence.at(-1).command === 'start' ? 1 : 0;
      expect({
        status: Number(app.getStatus().phase !== 'idle'),
        recorder: Number(app.device.recorder.isCapturing()),
        service: Number(
          app.device.foregroundService.getNotification() !== null,
        ),
        checkpoints: app.sessionRepository.listCheckpoints().length,
        captures: app.listTemporaryFiles().length,
        errors: app.listErrors(),
      }).toEqual({
        status: expectedCount,
        recorder: expectedCount,
        service: expectedCount,
        checkpoints: expectedCount,
        captures: expectedCount,
        errors: [],
      });
    }),
    {numRuns: 40},
  );
});

describe('the threshold suggestion', () => {
  test('offers the median plus 10 dB after 10 s', async () => {
    const app = await launchServices();

    await app.controller.suggestThreshold();
    await app.emitNoise(2000);
    await app.emitQuiet(8500);

    expect(app.controller.suggestion$.getValue()).toEqual({
      phase: 'offered',
      medianDb: QUIET_DB,
      thresholdDb: QUIET_DB + 10,
    });
  });

  test('leaves no recorder, session or file behind', async () => {
    const app = await launchServices();

    await app.controller.suggestThreshold();
    await app.emitNoise(11_000);

    expect(app.device.recorder.isCapturing()).toBe(false);
    expect([
      app.listSessions(),
      app.listIncidents(),
      app.device.fileSystem.listPaths(),
    ]).toEqual([[], [], []]);
  });

  test('does not stop a session that started meanwhile', async () => {
    const app = await launchServices();
    await app.controller.suggestThreshold();
    await app.emitQuiet(3000);

    await app.controller.start();
    await app.emitQuiet(10_000);
    await app.emitIncident();

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('releases the microphone when it is cancelled', async () => {
    const app = await launchServices();
    await app.controller.suggestThreshold();

    app.controller.dismissSuggestion();
    await flushPromises();

    expect(app.device.recorder.isCapturing()).toBe(false);
  });

  test('fails when the microphone is silent', async () => {
    const app = await launchServices();
    await app.controller.suggestThreshold();

    await app.device.recorder.emitFault('silenced', {
      levelDb: QUIET_DB,
      durationMs: 6000,
    });

    expect(app.controller.suggestion$.getValue()).toEqual({phase: 'failed'});
  });
});

describe('playback', () => {
  test('closes the open incident without the played audio', async () => {
    const app = await startMonitoring();
    await app.emitNoise(2000);

    app.controller.setPlaybackActive(true);
    await app.emitNoise(3000, 85);

    const frames = await app.readClip(app.listIncidents()[0]);
    expect(frames.filter(frame => frame.levelDb === 85)).toEqual([]);
  });

  test('is ignored until 500 ms after it stops', async () => {
    const app = await startMonitoring();
    app.controller.setPlaybackActive(true);
    await app.emitNoise(3000);

    app.controller.setPlaybackActive(false);
    await app.emitNoise(500);
    await app.emitQuiet(1000);
    await app.controller.stop();

    expect(app.listSessions()).toMatchObject([
      {
        peakDb: QUIET_DB,
        pauseIntervals: [
          {
            reason: 'playback',
            startedAt: '2026-03-10T12:00:03.000Z',
            endedAt: '2026-03-10T12:00:06.500Z',
          },
        ],
      },
    ]);
  });

  test('is not part of the next pre-roll', async () => {
    const app = await startMonitoring();
    app.controller.setPlaybackActive(true);
    await app.emitNoise(3000, 85);
    app.controller.setPlaybackActive(false);

    await app.emitQuiet(1000);
    await app.emitIncident();

    expect(app.listIncidents()[0].preRollMs).toBeLessThanOrEqual(500);
  });
});
