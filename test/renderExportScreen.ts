import {setTimeout as delay} from 'node:timers/promises';
import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../dev/fakes/createFakeDevice';
import {launchWithIncidents} from './exportFiles';
import {pressButton, renderApp, runInAct} from './renderApp';

/** The tab view and Timeline's list update from timers of up to 50 ms. */
const NAVIGATION_DELAY_MS = 60;

/** Opens Export with one stored incident for each set of overrides. */
export async function renderExportScreen(
  overridesList,
  device = createFakeDevice(),
) {
  const services = await launchWithIncidents(overridesList, {device});
  await renderApp({device, services});
  await pressButton('Timeline');
  await pressButton('Export');
  await runInAct(() => delay(NAVIGATION_DELAY_MS));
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
