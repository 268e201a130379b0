import {fireEvent, screen} from '@testing-library/react-native';
import {createAppServices} from '@app/createAppServices';
import {createFakeDevice} from '../dev/fakes/createFakeDevice';
import {addIncidentWithClip} from './addIncidentWithClip';
import {pressButton, renderApp, runInAct} from './renderApp';

/** The accessible name of a Timeline row starts with the incident's time. */
export const ROW_NAME = /^\d\d:\d\d:\d\d,/;

/** Stores an incident with a clip for each of `incidents`, then opens Timeline. */
export async function openTimeline({
  incidents = [],
  device = createFakeDevice(),
  arrange = _services => undefined,
} = {}) {
  const services = createAppServices(device);
  const records = [];
  for (const overrides of incidents) {
    records.push(await addIncidentWithClip(device, services, overrides));
  }
  await arrange(services);
  const app = await renderApp({device, services});
  await pressButton('Timeline');
  return {
    ...app,
    incidents: records,
    advanceClock: durationMs =>
      runInAct(() => device.clock.advance(durationMs)),
    setForeground: isForeground =>
      runInAct(() => device.appLifecycle.setForeground(isForeground)),
  };
}

/** Opens an incident of 3 s that started at 02:00:00. Its clip lasts 6 s. */
export async function openIncidentDetail(overrides = {}) {
  const app = await openTimeline({incidents: [overrides]});
  const [incident] = app.incidents;
  await pressButton(ROW_NAME);
  return {
    ...app,
    incident,
    getStoredIncident: () =>
      app.services.incidentRepository.getIncident(incident.id),
  };
}

export function getNoteInput() {
  return screen.getByLabelText('Note');
}

export function typeNote(text) {
  return runInAct(() => fireEvent.changeText(getNoteInput(), text));
}

export function getTagCheckbox(name) {
  return screen.getByRole('checkbox', {name});
}

export function pressTag(name) {
  return runInAct(() => fireEvent.press(getTagCheckbox(name)));
}
