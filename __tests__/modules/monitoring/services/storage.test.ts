import {MEGABYTE} from '@modules/clips/helpers/storageLimits';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {flushPromises} from '../../../../dev/fakes/flushPromises';
import {launchServices, startMonitoring} from '../../../../test/launchServices';

const MINUTE_MS = 60_000;

const getCaptureCount = app => app.device.recorder.startedPaths.length;

describe('free space', () => {
  test.each([
    [500, {level: 'sufficient'}],
    [300, {level: 'limited', hourCount: 8}],
    [199, {level: 'low', hourCount: 5}],
    [49, {level: 'full'}],
  ])('%d MB at Start is %j', async (freeMegabytes, expectedStatus) => {
    const app = await launchServices();
    app.device.fileSystem.setFreeBytes(freeMegabytes * MEGABYTE);

    await app.controller.start();

    expect(app.controller.storageStatus$.getValue()).toMatchObject(
      expectedStatus,
    );
  });

  test('is checked behind a locked screen', async () => {
    const app = await startMonitoring();
    app.lockScreen();

    app.device.fileSystem.setFreeBytes(150 * MEGABYTE);
    await app.emitQuiet(11_000);

    expect(app.controller.storageStatus$.getValue().level).toBe('low');
  });

  test('under 50 MB saves the incident without audio', async () => {
    const app = await startMonitoring();
    app.device.fileSystem.setFreeBytes(40 * MEGABYTE);

    await app.emitIncident();

    expect(app.listIncidents()).toMatchObject([
      {audioUri: null, audioUnavailableReason: 'storageFull', peakDb: 70},
    ]);
  });

  test('that returns gives later incidents their audio', async () => {
    const app = await startMonitoring();
    app.device.fileSystem.setFreeBytes(40 * MEGABYTE);
    await app.emitIncident();

    app.device.fileSystem.setFreeBytes(400 * MEGABYTE);
    await app.emitIncident();

    expect(app.listIncidents()[1].audioUri).not.toBeNull();
  });
});

describe('capture rotation', () => {
  async function startLocked(platform, freeMegabytes) {
    const app = await startMonitoring({device: createFakeDevice({platform})});
    app.lockScreen();
    await app.emitQuiet(11 * MINUTE_MS);
    app.device.fileSystem.setFreeBytes(freeMegabytes * MEGABYTE);
    await app.emitQuiet(15_000);
    return app;
  }

  test('replaces a 10-minute capture in the foreground', async () => {
    const app = await startMonitoring();

    await app.emitQuiet(11 * MINUTE_MS);

    expect(app.listTemporaryFiles()).toEqual([
      app.device.recorder.startedPaths[1],
    ]);
  });

  test('keeps the onset of a clip from the new capture', async () => {
    const app = await startMonitoring();
    await app.emitQuiet(11 * MINUTE_MS);

    await app.emitIncident();

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('waits for 10 s of quiet', async () => {
    const app = await startMonitoring();

    await app.emitNoise(11 * MINUTE_MS);
    await app.emitQuiet(9000);

    expect(getCaptureCount(app)).toBe(1);
  });

  test('waits for playback to end', async () => {
    const app = await startMonitoring();
    await app.emitQuiet(20_000);

    app.controller.setPlaybackActive(true);
    await app.emitQuiet(11 * MINUTE_MS);

    expect(getCaptureCount(app)).toBe(1);
  });

  test.each([
    ['android', 500, 1],
    ['android', 55, 2],
    ['ios', 55, 1],
  ])(
    'in the background on %s with %d MB free uses %d captures',
    async (platform, freeMegabytes, expectedCount) => {
      expect(getCaptureCount(await startLocked(platform, freeMegabytes))).toBe(
        expectedCount,
      );
    },
  );

  test('keeps listening on iOS when the app is in the foreground for only 2 s', async () => {
    const app = await startLocked('ios', 500);
    app.device.appLifecycle.setForeground(true);
    const releaseStart = app.device.recorder.holdNextStart();
    await app.emitQuiet(2000);

    app.lockScreen();
    releaseStart();
    await app.emitQuiet(2000);

    expect(app.getStatus()).toEqual({phase: 'listening'});
  });

  test('replaces an old capture once the app stays in the foreground', async () => {
    const app = await startLocked('ios', 500);

    app.device.appLifecycle.setForeground(true);
    await app.emitQuiet(MINUTE_MS);

    expect(getCaptureCount(app)).toBe(2);
  });

  test('pauses when the last resort fails in the background on iOS', async () => {
    const app = await startLocked('ios', 8);

    expect(app.getStatus()).toMatchObject({
      phase: 'paused',
      reason: 'restartFailed',
    });
  });

  test('replaces a capture that stopped growing', async () => {
    const app = await startMonitoring();

    app.device.fileSystem.setFreeBytes(0);
    await app.emitQuiet(35_000);
    await flushPromises();

    expect(getCaptureCount(app)).toBe(2);
  });
});

test('deleting an incident while idle refreshes the storage status', async () => {
  const app = await startMonitoring();
  await app.emitIncident();
  app.device.fileSystem.setFreeBytes(40 * MEGABYTE);
  await app.controller.stop();

  app.device.fileSystem.setFreeBytes(500 * MEGABYTE);
  app.incidentRepository.removeRecord(app.listIncidents()[0].id);
  await flushPromises();

  expect(app.controller.storageStatus$.getValue().level).toBe('sufficient');
});
