import {screen} from '@testing-library/react-native';
import {renderListeningApp} from '../../test/openScreens';
import {pressButton, runInAct} from '../../test/renderApp';

test('the state chip shows Recording during a loud sound', async () => {
  const app = await renderListeningApp();

  await runInAct(() => app.emitNoise(3000));

  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('the incident is counted 5 s after the sound stops', async () => {
  const app = await renderListeningApp();
  await runInAct(() => app.emitNoise(3000));

  await runInAct(() => app.emitQuiet(4800));
  expect(screen.getByText('No incidents today')).toBeOnTheScreen();
  await runInAct(() => app.emitQuiet(400));
  expect(screen.getByText('1 incident today')).toBeOnTheScreen();
});

test('today’s timeline lists one incident of 3 s', async () => {
  const app = await renderListeningApp();
  await runInAct(() => app.emitIncident(3000));

  await pressButton('1 incident today');

  expect(
    screen.getByRole('button', {name: /^12:00:03, 3 s, peak 70 dB/}),
  ).toBeOnTheScreen();
});

test('the incident’s clip plays from the timeline', async () => {
  const app = await renderListeningApp();
  await runInAct(() => app.emitIncident(3000));
  await pressButton('1 incident today');

  await pressButton('Play clip from 12:00:03');

  expect(app.device.audioPlayer.getPlayback()).toMatchObject({
    path: app.audioFiles.getClipPath(app.listIncidents()[0].audioUri),
    isPlaying: true,
  });
});
