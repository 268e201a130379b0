import {screen} from '@testing-library/react-native';
import {renderListeningApp} from '../../test/openScreens';
import {pressButton, runInAct} from '../../test/renderApp';

// 100 ms does not trigger a recording; 400 ms does, and is then discarded.
describe.each([100, 400])('a tap of %i ms', durationMs => {
  test('saves no incident', async () => {
    const app = await renderListeningApp({settings: {minEventMs: 1000}});

    await runInAct(() => app.emitIncident(durationMs));

    expect(screen.getByText('No incidents today')).toBeOnTheScreen();
    expect(app.listIncidents()).toEqual([]);
  });

  test('leaves no file', async () => {
    const app = await renderListeningApp({settings: {minEventMs: 1000}});

    await runInAct(() => app.emitIncident(durationMs));
    await pressButton('Stop');

    expect(app.device.fileSystem.listPaths('/documents')).toEqual([]);
  });
});
