import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {pressButton, renderApp} from '../../test/renderApp';

async function pressStartWithoutAccess() {
  const app = await renderApp({
    device: createFakeDevice({microphoneStatus: 'denied'}),
  });
  await pressButton('Not now');
  await pressButton('Start');
  return app;
}

test('Start without microphone access opens the Permission screen', async () => {
  await pressStartWithoutAccess();

  expect(screen.getByRole('button', {name: 'Allow'})).toBeOnTheScreen();
});

test('Start without microphone access does not begin monitoring', async () => {
  const {device, getStatus} = await pressStartWithoutAccess();

  expect(getStatus().phase).toBe('idle');
  expect(device.recorder.startedPaths).toEqual([]);
});
