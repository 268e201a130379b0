import {FRAME_DURATION_MS} from '@modules/clips/helpers/parseAdtsFrames';
import {
  ADTS_HEADER_BYTES,
  splitAdtsFrames,
} from '../../../dev/fakes/audio/adts';
import {getFrameLevelDb} from '../../../dev/fakes/audio/soundFrames';
import {
  createFakeDevice,
  type FakeDeviceOptions,
} from '../../../dev/fakes/createFakeDevice';

const CAPTURE_PATH = '/documents/capture.aac';

async function startCapture(options?: FakeDeviceOptions) {
  const device = createFakeDevice(options);
  await device.recorder.start(CAPTURE_PATH);
  // Delivers Android's initial sample, which has its own test.
  await device.recorder.emitLevel({levelDb: 35, durationMs: 0});
  const samples = [];
  device.recorder.onLevel(sample => samples.push(sample));
  const readFrames = () => splitAdtsFrames(device.disk.readBytes(CAPTURE_PATH));
  return {...device, samples, readFrames};
}

afterEach(() => jest.useRealTimers());

test('emits one sample in dBFS every 100 ms', async () => {
  const {recorder, samples} = await startCapture();

  await recorder.emitLevel({levelDb: 70, durationMs: 200});

  expect(samples).toEqual([
    {levelDbfs: -20, positionMs: 100},
    {levelDbfs: -20, positionMs: 200},
  ]);
});

test('writes the onset of a sound within one frame of its time', async () => {
  const {recorder, readFrames} = await startCapture();

  await recorder.emitLevel({levelDb: 35, durationMs: 3000});
  await recorder.emitLevel({levelDb: 70, durationMs: 1000});

  const onsetIndex = readFrames().findIndex(
    frame => getFrameLevelDb(frame.subarray(ADTS_HEADER_BYTES)) === 70,
  );
  expect(Math.abs(onsetIndex - 3000 / FRAME_DURATION_MS)).toBeLessThan(1);
});

test('holds four frames back until stop', async () => {
  const {recorder, readFrames} = await startCapture();
  await recorder.emitLevel({levelDb: 35, durationMs: 1000});
  const frameCountBeforeStop = readFrames().length;

  await recorder.stop();

  expect(readFrames()).toHaveLength(frameCountBeforeStop + 4);
});

test('finishes promise work between samples under fake timers', async () => {
  jest.useFakeTimers();
  const {recorder} = await startCapture();
  const events = [];
  recorder.onLevel(async () => {
    events.push('start');
    for (let index = 0; index < 1000; index += 1) {
      await Promise.resolve();
    }
    events.push('end');
  });

  await recorder.emitLevel({levelDb: 35, durationMs: 200});

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test.each([
  ['android', 60_100],
  ['ios', 100],
])(
  'reports on %s the position %i after a clock jump',
  async (platform, positionMs) => {
    const {clock, recorder, samples} = await startCapture({platform});

    clock.jump(60_000);
    await recorder.emitLevel({levelDb: 35, durationMs: 100});

    expect(samples[0].positionMs).toBe(positionMs);
  },
);

test('writes more audio than clock time with a positive drift', async () => {
  const {recorder, readFrames} = await startCapture();
  recorder.setDriftPpm(10_000);

  await recorder.emitLevel({levelDb: 35, durationMs: 100_000});
  await recorder.stop();

  expect(readFrames()).toHaveLength(Math.round(101_000 / FRAME_DURATION_MS));
});

test('emits fewer samples in the same time with jitter', async () => {
  const {recorder, samples} = await startCapture();
  recorder.setJitter(40);

  await recorder.emitLevel({levelDb: 35, durationMs: 12_000});

  expect(samples.length).toBeCloseTo(100, -1);
});

test('delivers the samples of a blocked thread after the block', async () => {
  const {clock, recorder} = await startCapture();
  const deliveryTimesMs = [];
  recorder.onLevel(() => deliveryTimesMs.push(clock.getElapsedMs()));

  await recorder.emitFault('threadBlocked', {levelDb: 35, durationMs: 300});

  expect(deliveryTimesMs).toEqual([300, 300, 300]);
});

test.each([
  ['stalled', 1],
  ['silenced', 1],
  ['meterStopped', 0],
  ['threadBlocked', 0],
])('8 s of the fault %s cause %i interruptions', async (fault, count) => {
  const {recorder} = await startCapture();
  const onInterrupted = jest.fn();
  recorder.onInterrupted(onInterrupted);

  await recorder.emitFault(fault, {levelDb: 35, durationMs: 8000});

  expect(onInterrupted).toHaveBeenCalledTimes(count);
});

test('silences a background Android app that has no service', async () => {
  const {appLifecycle, recorder, samples} = await startCapture();

  appLifecycle.setForeground(false);
  await recorder.emitLevel({levelDb: 70, durationMs: 100});

  expect(samples[0].levelDbfs).toBe(-160);
});

test.each([
  ['android', {levelDbfs: -160, positionMs: 0}],
  ['ios', {levelDbfs: -20, positionMs: 100}],
])('starts a capture on %s with the sample %j', async (platform, expected) => {
  const {recorder} = createFakeDevice({platform});
  const onLevel = jest.fn();
  recorder.onLevel(onLevel);
  await recorder.start(CAPTURE_PATH);

  await recorder.emitLevel({levelDb: 70, durationMs: 100});

  expect(onLevel).toHaveBeenNthCalledWith(1, expected);
});

test('applies a stop after the pending start', async () => {
  const {recorder} = createFakeDevice();
  const releaseStart = recorder.holdNextStart();
  const calls = [recorder.start(CAPTURE_PATH), recorder.stop()];

  releaseStart();
  await Promise.all(calls);

  expect(recorder.isCapturing()).toBe(false);
});

test('leaves an empty file after a failed start', async () => {
  const {disk, recorder} = createFakeDevice();
  recorder.failNextStart();

  await expect(recorder.start(CAPTURE_PATH)).rejects.toThrow('Simulated');

  expect(disk.getSizeBytes(CAPTURE_PATH)).toBe(0);
});

test('rejects a second start', async () => {
  const {recorder} = await startCapture();

  await expect(recorder.start(CAPTURE_PATH)).rejects.toThrow('is running');
});

test('rejects a start in the background on iOS', async () => {
  const {appLifecycle, recorder} = createFakeDevice({platform: 'ios'});

  appLifecycle.setForeground(false);

  await expect(recorder.start(CAPTURE_PATH)).rejects.toThrow('background');
});

test('leaves half a frame at the end of the file after a kill', async () => {
  const {disk, kill, recorder, readFrames} = await startCapture();
  await recorder.emitLevel({levelDb: 35, durationMs: 1000});
  const frameBytes = readFrames().at(-1).length;
  const sizeBytes = disk.getSizeBytes(CAPTURE_PATH);

  kill();

  const addedBytes = disk.getSizeBytes(CAPTURE_PATH) - sizeBytes;
  expect(addedBytes / frameBytes).toBeCloseTo(0.5, 0);
});
