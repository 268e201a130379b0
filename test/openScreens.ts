import {screen, waitFor} from '@testing-library/react-native';
import {addIncidentWithClip} from './addIncidentWithClip';
import {createIncident} from './createIncident';
import {pressButton, renderApp, runInAct} from './renderApp';

/** The accessible name of a Timeline row starts with the incident's time. */
export const ROW_NAME = /^\d\d:\d\d:\d\d,/;

/** Renders the App, presses Start and passes 3 s of quiet. */
export async function renderListeningApp(options = {}) {
  const app = await renderApp(options);
  await pressButton('Start');
  await runInAct(() => app.emitQuiet(3000));
  return app;
}

export async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

/** Stores an incident with a clip for each of `incidents`, then opens Timeline. */
export async function openTimeline({
  incidents = [],
  arrange = undefined,
  ...options
} = {}) {
  const records = [];
  const app = await renderApp({
    ...options,
    async arrange(services) {
      for (const overrides of incidents) {
        records.push(await addIncidentWithClip(services, overrides));
      }
      await arrange?.(services);
    },
  });
  await pressButton('Timeline');
  return {...app, incidents: records};
}

/** Opens an incident of 3 s that started at 02:00:00. Its clip lasts 6 s. */
export async function openIncidentDetail(overrides = {}) {
  const app = await openTimeline({incidents: [overrides]});
  const [incident] = app.incidents;
  await pressButton(ROW_NAME);
  return {
    ...app,
    incident,
    getStoredIncident: () => app.incidentRepository.getIncident(incident.id),
  };
}

/** Stores an incident without audio for each of `incidents`, then opens Export. */
export async function openExport(incidents, options = {}) {
  const app = await openTimeline({
    ...options,
    arrange: ({incidentRepository}) =>
      incidents.forEach(overrides =>
        incidentRepository.addIncident(createIncident(overrides), []),
      ),
  });
  await pressButton('Export');
  return app;
}

/** Presses an export button and returns the file that reaches the share sheet. */
export async function pressAndShare(device, buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(device.shareSheet.shares).not.toEqual([]));
  await screen.findByRole('button', {name: 'Export to Excel'});
  return device.shareSheet.shares.at(-1);
}
