import {createFakeDevice} from '../dev/fakes/createFakeDevice';
import {launchServices} from './launchServices';
import {pressButton, renderApp, runInAct} from './renderApp';

/** Renders the App, presses Start and passes 3 s of quiet. */
export async function renderListeningApp({
  device = createFakeDevice(),
  settings = undefined,
} = {}) {
  const app = await launchServices({device, settings});
  await renderApp({device, services: app});
  await pressButton('Start');
  await runInAct(() => app.emitQuiet(3000));
  return app;
}
