import {launchServices} from './launchServices';
import {pressButton, renderApp} from './renderApp';

/** Renders the App on the Settings tab. `seed` stores records before that. */
export async function openSettings(seed = _app => undefined) {
  const app = await launchServices();
  await seed(app);
  await renderApp({device: app.device, services: app});
  await pressButton('Settings');
  return app;
}
