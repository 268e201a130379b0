import {Platform} from 'react-native';
import {createRecorderDriver} from '@nativeModules/adapters/createRecorderDriver';
import {createMockSound} from './createMockSound';

jest.mock('react-native-nitro-modules', () => ({}));

const CAPTURE_PATH = '/documents/capture/1.aac';

function setUpDriver() {
  const sound = createMockSound();
  const driver = createRecorderDriver(sound);
  const levelListener = jest.fn();
  driver.onLevel(levelListener);
  const [emitRecordBack] = sound.addRecordBackListener.mock.lastCall;
  return {sound, driver, levelListener, emitRecordBack};
}

afterEach(() => jest.restoreAllMocks());

test('records metered low-preset ADTS without automatic gain', async () => {
  const {sound, driver} = setUpDriver();

  await driver.start(CAPTURE_PATH);

  // The numbers are the constants of android.media.MediaRecorder.
  expect(sound.startRecorder).toHaveBeenCalledWith(
    CAPTURE_PATH,
    {
      AudioQuality: 'low',
      AudioEncoderAndroid: 3,
      OutputFormatAndroid: 6,
      AudioSourceAndroid: 6,
    },
    true,
  );
});

test.each([
  ['ios', 'audio'],
  ['android', 'wall'],
])('positionClock on %s is %s', (platform, expectedClock) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(setUpDriver().driver.positionClock).toBe(expectedClock);
});

test.each([
  [-42.5, -42.5],
  [3, 0],
  [-Infinity, -160],
  [undefined, -160],
])('reports metering %p as %p dBFS', async (currentMetering, levelDbfs) => {
  const {driver, levelListener, emitRecordBack} = setUpDriver();
  await driver.start(CAPTURE_PATH);

  emitRecordBack({currentMetering, currentPosition: 1200});

  expect(levelListener).toHaveBeenCalledWith({levelDbfs, positionMs: 1200});
});

test('drops the full-scale sample that Android sends during a stop', async () => {
  const {sound, driver, levelListener, emitRecordBack} = setUpDriver();
  await driver.start(CAPTURE_PATH);
  sound.stopRecorder.mockImplementation(async () =>
    emitRecordBack({currentMetering: 0, currentPosition: 1300}),
  );

  await driver.stop();

  expect(levelListener).not.toHaveBeenCalled();
});

test('stops a capture whose start was still pending', async () => {
  const {sound, driver} = setUpDriver();
  const calls: string[] = [];
  sound.startRecorder.mockImplementation(async () => {
    await new Promise(setImmediate);
    calls.push('started');
  });
  sound.stopRecorder.mockImplementation(async () => calls.push('stopped'));

  await Promise.all([driver.start(CAPTURE_PATH), driver.stop()]);

  expect(calls).toEqual(['started', 'stopped']);
});

test('releases the recorder after a failed start', async () => {
  const {sound, driver} = setUpDriver();
  sound.startRecorder.mockRejectedValue(new Error('prepare failed'));

  await expect(driver.start(CAPTURE_PATH)).rejects.toThrow('prepare failed');

  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('starts again after a failed start', async () => {
  const {sound, driver} = setUpDriver();
  sound.startRecorder.mockRejectedValueOnce(new Error('prepare failed'));
  await Promise.allSettled([driver.start(CAPTURE_PATH)]);

  await expect(driver.start(CAPTURE_PATH)).resolves.toBeUndefined();
});

test('rejects a start during a capture', async () => {
  const {driver} = setUpDriver();
  await driver.start(CAPTURE_PATH);

  await expect(driver.start(CAPTURE_PATH)).rejects.toThrow(
    'a capture is running',
  );
});

test('repeats a failed stop, which cancels the Android meter timer', async () => {
  const {sound, driver} = setUpDriver();
  await driver.start(CAPTURE_PATH);
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await driver.stop();

  expect(sound.stopRecorder).toHaveBeenCalledTimes(2);
});

test('does not call the library for a stop without a capture', async () => {
  const {sound, driver} = setUpDriver();

  await driver.stop();

  expect(sound.stopRecorder).not.toHaveBeenCalled();
});
