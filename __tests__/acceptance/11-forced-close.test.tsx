import {screen} from '@testing-library/react-native';
import {renderListeningApp} from '../../test/openScreens';
import {pressButton, relaunchApp, runInAct} from '../../test/renderApp';

/** Saves one incident, and closes the app 70 s after Start. */
async function forceCloseAndReopen() {
  const app = await renderListeningApp();
  await runInAct(() => app.emitIncident(3000));
  await runInAct(() => app.emitQuiet(57_000));
  const incidents = app.listIncidents();

  const nextApp = await relaunchApp(app.device, {delayMs: 3_600_000});
  return {...nextApp, incidents};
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
  const {incidentRepository, incidents} = await forceCloseAndReopen();

  expect(incidentRepository.getIncident(incidents[0].id)).toEqual(incidents[0]);
});

test('the earlier incident’s clip still plays', async () => {
  const {device} = await forceCloseAndReopen();

  await pressButton('1 incident today');
  await pressButton('Play clip from 12:00:03');

  expect(device.audioPlayer.getPlayback()).toMatchObject({isPlaying: true});
});
