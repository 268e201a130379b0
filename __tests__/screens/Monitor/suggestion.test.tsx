import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton, renderApp, runInAct} from '../../../test/renderApp';

async function measureRoom(durationMs: number) {
  const app = await renderApp();
  await pressButton('Suggest a level');
  await app.emitLevel({levelDb: 33, durationMs});
  return app;
}

async function failMeasurement() {
  const {device} = await measureRoom(1000);
  await runInAct(() =>
    device.recorder.emitFault('silenced', {levelDb: 33, durationMs: 7000}),
  );
  return device;
}

test('counts down while it measures', async () => {
  await measureRoom(4000);

  expect(screen.getByLabelText('7 seconds left')).toBeOnTheScreen();
});

test('Cancel turns the microphone off', async () => {
  const {device} = await measureRoom(4000);

  await pressButton('Cancel');

  expect(device.recorder.isCapturing()).toBe(false);
});

test('accepting sets the threshold to the median plus 10 dB', async () => {
  await measureRoom(11_000);

  await pressButton('Use 43 dB');

  expect(screen.getByLabelText('Threshold, 43 dB')).toBeOnTheScreen();
});

test('declining keeps the threshold', async () => {
  await measureRoom(11_000);

  await pressButton('Keep 55 dB');

  expect(screen.getByLabelText('Threshold, 55 dB')).toBeOnTheScreen();
});

test('says so when the microphone delivers no sound', async () => {
  await failMeasurement();

  expect(screen.getByText('The room couldn’t be measured')).toBeOnTheScreen();
});

test('"Try again" measures again', async () => {
  await failMeasurement();

  await pressButton('Try again');

  expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen();
});

test('the sheet does not cover the Permission screen', async () => {
  const device = await failMeasurement();
  device.recorder.failNextStart();

  await pressButton('Try again');

  expect(screen.getByText('The microphone didn’t start')).toBeOnTheScreen();
});

test('opens the Permission screen without access', async () => {
  await renderApp({device: createFakeDevice({microphoneStatus: 'denied'})});
  await pressButton('Not now');

  await pressButton('Suggest a level');

  expect(screen.getByRole('button', {name: 'Allow'})).toBeOnTheScreen();
});
