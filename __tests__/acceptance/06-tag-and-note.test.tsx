import {screen} from '@testing-library/react-native';
import {
  getNoteInput,
  getTagCheckbox,
  openIncidentDetail,
  pressTag,
  ROW_NAME,
  typeNote,
} from '../../test/openReview';
import {pressButton, renderApp} from '../../test/renderApp';

jest.useFakeTimers();

const NOTE = 'Above the bedroom. It woke the baby.';

async function annotateIncident() {
  const app = await openIncidentDetail();
  await pressTag('Footsteps');
  await typeNote(NOTE);
  await pressButton('Back');
  return app;
}

function expectAnnotations() {
  expect(getTagCheckbox('Footsteps')).toBeChecked();
  expect(getNoteInput()).toHaveDisplayValue(NOTE);
}

test('keeps the tag and the note when the incident is reopened', async () => {
  await annotateIncident();

  await pressButton(ROW_NAME);

  expectAnnotations();
});

test('keeps the tag and the note after a relaunch', async () => {
  const {device} = await annotateIncident();
  screen.unmount();

  await renderApp({device: device.relaunch()});
  await pressButton('Timeline');
  await pressButton(ROW_NAME);

  expectAnnotations();
});
