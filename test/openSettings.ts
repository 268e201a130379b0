import {launchServices} from './launchServices';
import {pressButton, renderApp} from './renderApp';

/** Renders the App on the Settings tab. `seed` stores records before that. */
export async function openSettings(seed = _app => undefined) {
  // The timers of the tab transition and of toasts would fire outside act().
  jest.useFakeTimers();
  const app = await launchServices();
  await seed(app);
  await renderApp({device: app.device, services: app});
  await pressButton('Settings');
  return app;
}
