import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../dev/fakes/createFakeDevice';
import {launchWithIncidents} from './exportFiles';
import {pressButton, renderApp, runInAct} from './renderApp';

/** Opens Export with one stored incident for each set of overrides. */
export async function renderExportScreen(
  overridesList,
  device = createFakeDevice(),
) {
  const services = await launchWithIncidents(overridesList, {device});
  // The tab view and Timeline's list set timers that would fire outside act().
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await renderApp({device, services});
  await pressButton('Timeline');
  await pressButton('Export');
  await runInAct(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  return {device, services};
}

/** Presses an export button and returns the file that reaches the share sheet. */
export async function pressAndShare(device, buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(device.shareSheet.shares).not.toEqual([]), {
    timeout: 30_000,
  });
  await screen.findByRole('button', {name: 'Export to Excel'});
  return device.shareSheet.shares.at(-1);
}
