import {screen} from '@testing-library/react-native';
import {renderListeningApp} from '../../test/openScreens';
import {pressButton, runInAct} from '../../test/renderApp';

test('150 s of music with a 1 min maximum gives three consecutive incidents', async () => {
  const app = await renderListeningApp({settings: {maxClipMs: 60_000}});

  await runInAct(() => app.emitIncident(150_000));
  await pressButton('3 incidents today');

  const rowLabels = screen
    .getAllByRole('button', {name: /, peak /})
    .map(row => row.props.accessibilityLabel.split(', peak')[0]);
  expect(rowLabels).toEqual([
    '12:02:03, 30\u00a0s',
    '12:01:03, 1\u00a0min',
    '12:00:03, 1\u00a0min',
  ]);
});
