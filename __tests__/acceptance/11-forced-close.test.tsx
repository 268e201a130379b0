import {screen} from '@testing-library/react-native';
import {pressButton, renderApp, runInAct} from '../../test/renderApp';
import {renderListeningApp} from '../../test/renderListeningApp';

/** Saves one incident, and closes the app 70 s after Start. */
async function forceCloseAndReopen() {
  const app = await renderListeningApp();
  await runInAct(() => app.emitIncident(3000));
  await runInAct(() => app.emitQuiet(57_000));
  const incidents = app.listIncidents();

  app.device.kill();
  screen.unmount();
  const device = app.device.relaunch();
  device.clock.skip(3_600_000);
  const {services} = await renderApp({device});
  return {device, services, incidents};
}

test('the session shows as stopped at its last sample', async () => {
  await forceCloseAndReopen();

  expect(screen.getByText('Idle')).toBeOnTheScreen();
  expect(screen.getByText('12:00 – 12:01 · App was closed')).toBeOnTheScreen();
});

test('Monitor says when listening ended', async () => {
  await forceCloseAndReopen();

  expect(screen.getByText('Not listening since 12:01')).toBeOnTheScreen();
});

test('the earlier incident is unchanged', async () => {
  const {services, incidents} = await forceCloseAndReopen();

  expect(services.incidentRepository.getIncident(incidents[0].id)).toEqual(
    incidents[0],
  );
});

test('the earlier incident’s clip still plays', async () => {
  const {device} = await forceCloseAndReopen();

  await pressButton('1 incident today');
  await pressButton('Play clip from 12:00:03');

  expect(device.audioPlayer.getPlayback()).toMatchObject({isPlaying: true});
});
