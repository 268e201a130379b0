import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {flushPromises} from '../../../../dev/fakes/flushPromises';
import {
  launchServices,
  LOUD_DB,
  QUIET_DB,
  SETTLE_MS,
  startMonitoring,
} from '../../../../test/launchServices';

const blockThread = (app, durationMs, levelDb = QUIET_DB) =>
  app.device.recorder.emitFault('threadBlocked', {levelDb, durationMs});

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([1500, 3000])(
    'a recorder start of %d ms keeps the time and the length of the first incident',
    async latencyMs => {
      const app = await launchServices({device: createFakeDevice({platform})});
      const releaseStart = app.device.recorder.holdNextStart();
      const startResult = app.controller.start();
      await app.emitQuiet(latencyMs);
      releaseStart();
      await startResult;
      await app.emitQuiet(1000);
      const onsetMs = app.device.clock.getNowMs();

      await app.emitIncident(1200);

      expect(app.listIncidents()).toMatchObject([
        {startedAt: new Date(onsetMs).toISOString(), durationMs: 1200},
      ]);
    },
  );

  test('a JS thread that is blocked from the start does not shift later incidents', async () => {
    const app = await launchServices({device: createFakeDevice({platform})});
    await app.controller.start();
    await blockThread(app, 1400);
    await app.emitQuiet(1600);

    await app.emitIncident();

    expect(app.listIncidents()).toMatchObject([
      {startedAt: '2026-03-10T12:00:03.000Z'},
    ]);
  });

  // The clock is corrected once a second, so the cases cover that whole period.
  test.each([0, 100, 200, 300, 400, 500, 600, 700, 800, 900])(
    'a JS thread that is blocked %d ms into a second keeps an incident whole',
    async offsetMs => {
      const app = await startMonitoring({device: createFakeDevice({platform})});
      await app.emitQuiet(offsetMs);
      const onsetMs = app.device.clock.getNowMs();

      await blockThread(app, 8000, LOUD_DB);
      await app.emitQuiet(SETTLE_MS);

      expect(app.listIncidents()).toMatchObject([
        {startedAt: new Date(onsetMs).toISOString(), durationMs: 8000},
      ]);
    },
  );

  test('a file size that arrives 4 s late does not shift the clip', async () => {
    const app = await startMonitoring({device: createFakeDevice({platform})});
    await app.emitQuiet(10_000);
    const releaseFileSizes = holdFileSizes(app.device.fileSystem);
    await app.emitQuiet(2000);
    await app.emitNoise(2000);
    releaseFileSizes();
    await flushPromises();

    await app.controller.stop();

    expect(await app.getOnsetErrorMs(app.listIncidents()[0])).toBeLessThan(100);
  });
});

/** Sizes are read at once, but delivered when the returned function is called. */
function holdFileSizes(fileSystem) {
  const {getFileSizeBytes} = fileSystem;
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  fileSystem.getFileSizeBytes = async path => {
    const sizeBytes = await getFileSizeBytes(path);
    await released;
    return sizeBytes;
  };
  return release;
}
