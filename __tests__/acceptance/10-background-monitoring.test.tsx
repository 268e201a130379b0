import {screen} from '@testing-library/react-native';
import {renderListeningApp} from '../../test/openScreens';
import {pressButton, runInAct} from '../../test/renderApp';

async function makeNoiseWhileLocked() {
  const app = await renderListeningApp();
  await runInAct(async () => {
    app.lockScreen();
    await app.emitQuiet(600_000);
    await app.emitIncident(3000);
    app.device.clock.setTimersSuspended(false);
    app.device.appLifecycle.setForeground(true);
  });
  return app;
}

test('noise after 10 min behind a locked screen is recorded with its clip', async () => {
  await makeNoiseWhileLocked();

  await pressButton('1 incident today');

  expect(
    screen.getByRole('button', {name: 'Play clip from 12:10:03'}),
  ).toBeOnTheScreen();
});

test('the notification is visible the whole time', async () => {
  const {device} = await makeNoiseWhileLocked();

  expect(device.foregroundService.history).toEqual([
    expect.objectContaining({title: 'Listening for noise'}),
  ]);
});

test('the notification’s Stop action returns Monitor to Idle', async () => {
  const {device} = await renderListeningApp();

  await runInAct(device.foregroundService.pressStop);

  expect(screen.getByText('Idle')).toBeOnTheScreen();
});
