import type {Page} from 'playwright-core';

/** The default scenario's first incident and its clip are saved within this time. */
export const FIRST_INCIDENT_MS = 15_000;

export function openTab(page: Page, name: 'Monitor' | 'Timeline' | 'Settings') {
  return page.getByRole('tab', {name}).click();
}

/** Runs a session that records the default scenario's first incident. */
export function recordIncident(page: Page) {
  return page.evaluate(async durationMs => {
    const {fastForward, services} = window.preview;
    await services.monitoringController.start();
    await fastForward(durationMs);
    await services.monitoringController.stop();
  }, FIRST_INCIDENT_MS);
}
