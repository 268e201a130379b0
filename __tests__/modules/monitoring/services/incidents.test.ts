import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {
  launchServices,
  LOUD_DB,
  QUIET_DB,
  SETTLE_MS,
  startMonitoring,
} from '../../../../test/launchServices';

const FRAME_MS = 1024 / 22.05;

describe.each(['android', 'ios'])('on %s', platform => {
  const start = settings =>
    startMonitoring({device: createFakeDevice({platform}), settings});

  test('saves the measurements of an incident', async () => {
    const app = await start({calibrationOffsetDb: 2});

    await app.emitNoise(1000, 60);
    await app.emitNoise(1000, 80);
    await app.emitQuiet(SETTLE_MS);

    expect(app.listIncidents()).toMatchObject([
      {
        startedAt: '2026-03-10T12:00:03.000Z',
        endedAt: '2026-03-10T12:00:05.000Z',
        durationMs: 2000,
        peakDb: 82,
        leqDb: expect.closeTo(79.033, 3),
        thresholdDb: 55,
        calibrationOffsetDb: 2,
      },
    ]);
  });

  test('names the clip by the incident id, relative to the document directory', async () => {
    const app = await start();

    await app.emitIncident();

    const [incident] = app.listIncidents();
    expect(incident.audioUri).toBe(`clips/${incident.id}.m4a`);
  });

  test('cuts the clip from 2 s before the incident to 1 s after it', async () => {
    const app = await start();

    await app.emitIncident(3000);

    const [incident] = app.listIncidents();
    expect(2000 - incident.preRollMs).toBeLessThan(FRAME_MS);
    expect(Math.abs(incident.clipDurationMs - 6000)).toBeLessThan(3 * FRAME_MS);
  });

  test('has the onset at preRollMs', async () => {
    const app = await start();

    await app.emitIncident();

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });

  test('shortens the pre-roll of an incident at the start of the capture', async () => {
    const app = await launchServices({device: createFakeDevice({platform})});
    await app.controller.start();

    await app.emitQuiet(800);
    await app.emitIncident();

    expect(Math.abs(app.listIncidents()[0].preRollMs - 800)).toBeLessThan(
      FRAME_MS,
    );
  });

  test('joins the clips of a split incident with no gap and no overlap', async () => {
    const app = await start({maxClipMs: 60_000});

    await app.emitIncident(150_000);

    const frames = (
      await Promise.all(app.listIncidents().map(app.readClip))
    ).flat();
    const loudFrameCount = frames.filter(
      frame => frame.levelDb === LOUD_DB,
    ).length;
    expect(Math.abs(loudFrameCount - 150_000 / FRAME_MS)).toBeLessThan(1);
  });

  test('joins the clips when the split falls between two thumps', async () => {
    const app = await start({maxClipMs: 60_000});

    await app.emitNoise(58_000);
    await app.emitQuiet(4000);
    await app.emitIncident(2000);

    const clipsMs = app
      .listIncidents()
      .reduce((sum, {clipDurationMs}) => sum + clipDurationMs, 0);
    expect(Math.abs(clipsMs - (2000 + 64_000 + 1000))).toBeLessThan(
      3 * FRAME_MS,
    );
  });

  test('Stop during an incident saves it with its clip', async () => {
    const app = await start();
    await app.emitNoise(2000);

    await app.controller.stop();

    expect(app.listIncidents()).toMatchObject([
      {durationMs: 2000, audioUri: expect.any(String)},
    ]);
  });

  test('a loud start-up transient is no incident', async () => {
    const app = await launchServices({
      device: createFakeDevice({platform}),
      settings: {minEventMs: 500},
    });
    await app.controller.start();

    await app.emitNoise(500, 90);
    await app.emitQuiet(SETTLE_MS);
    await app.controller.stop();

    expect(app.listIncidents()).toEqual([]);
    expect(app.listSessions()[0].peakDb).toBe(QUIET_DB);
  });

  test('digital silence between two sounds counts toward the hang time only', async () => {
    const app = await start();

    await app.emitNoise(1000);
    await app.device.recorder.emitFault('silenced', {
      levelDb: QUIET_DB,
      durationMs: 2000,
    });
    await app.emitIncident(1000);

    expect(app.listIncidents()).toMatchObject([
      {durationMs: 4000, leqDb: expect.closeTo(LOUD_DB)},
    ]);
  });
});

test('reads the same amount for a clip late in a capture as for an early one', async () => {
  const app = await startMonitoring();
  app.lockScreen();
  async function countBytesReadForIncident() {
    const previousByteCount = app.device.fileSystem.getReadByteCount();
    await app.emitIncident();
    return app.device.fileSystem.getReadByteCount() - previousByteCount;
  }

  const earlyByteCount = await countBytesReadForIncident();
  await app.emitQuiet(15 * 60_000);
  const lateByteCount = await countBytesReadForIncident();

  expect(lateByteCount).toBeLessThan(earlyByteCount * 1.2);
});

describe('a calibration change during an incident', () => {
  async function changeCalibrationAfter(noiseMs) {
    const app = await startMonitoring();
    await app.emitNoise(noiseMs);
    app.settingsRepository.updateSettings({calibrationOffsetDb: 10});
    await app.emitIncident(2000);
    return app.listIncidents();
  }

  test('splits it, so that each record names the offset of its levels', async () => {
    expect(await changeCalibrationAfter(3000)).toMatchObject([
      {durationMs: 3000, peakDb: LOUD_DB, calibrationOffsetDb: 0},
      {durationMs: 2000, peakDb: LOUD_DB + 10, calibrationOffsetDb: 10},
    ]);
  });

  test('leaves the levels of a discarded first part out of the second', async () => {
    expect(await changeCalibrationAfter(500)).toMatchObject([
      {leqDb: expect.closeTo(LOUD_DB + 10)},
    ]);
  });
});
