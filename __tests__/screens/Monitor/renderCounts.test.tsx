import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import * as appTextModule from '@components/AppText';
import {renderListeningApp} from '../../../test/openScreens';
import {pressButton, runInAct} from '../../../test/renderApp';

const renderText = jest.spyOn(appTextModule, 'AppText');

async function renderProfiledApp() {
  const onRender = jest.fn();
  const app = await renderListeningApp({
    wrapper: ({children}) => (
      <Profiler id="App" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  return {app, onRender};
}

test('a sample causes one commit', async () => {
  const {app, onRender} = await renderProfiledApp();
  onRender.mockClear();

  await runInAct(() => app.emitQuiet(100));

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('a sample renders no text but that of the readouts', async () => {
  const {app} = await renderProfiledApp();
  renderText.mockClear();

  await runInAct(() => app.emitNoise(100, 42));

  const renderedTexts = renderText.mock.calls.map(([{children}]) =>
    [children].flat().filter(Boolean).join(''),
  );
  expect(renderedTexts).toEqual([
    ...['42', 'dB'],
    ...['Average (Leq)', '35.6', 'Peak', '42.0'],
  ]);
});

test('nothing renders for samples or a phase change while the tab is hidden', async () => {
  const {app, onRender} = await renderProfiledApp();
  await pressButton('Settings');
  onRender.mockClear();

  await runInAct(() => app.emitNoise(3000));

  expect(onRender).not.toHaveBeenCalled();
});

test('the count of incidents does not render while the tab is hidden', async () => {
  const {app} = await renderProfiledApp();
  await pressButton('Settings');

  await runInAct(() => app.emitIncident());

  expect(
    screen.getByText('No incidents today', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('nothing renders for an incident while the app is in the background', async () => {
  const {app, onRender} = await renderProfiledApp();
  await runInAct(app.lockScreen);
  onRender.mockClear();

  await runInAct(() => app.emitIncident());

  expect(onRender).not.toHaveBeenCalled();
});

test('the tab is up to date when it is shown again', async () => {
  const {app} = await renderProfiledApp();
  await pressButton('Settings');
  await runInAct(() => app.emitIncident());

  await pressButton('Monitor');

  expect(screen.getByText('1 incident today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Peak, 70.0')).toBeOnTheScreen();
});
