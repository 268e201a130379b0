import {screen} from '@testing-library/react-native';
import {openIncidentDetail, ROW_NAME} from '../../test/openScreens';
import {
  pressButton,
  pressControl,
  relaunchApp,
  typeText,
} from '../../test/renderApp';

const NOTE = 'Above the bedroom. It woke the baby.';

async function annotateIncident() {
  const app = await openIncidentDetail();
  await pressControl('checkbox', 'Footsteps');
  await typeText('Note', NOTE);
  await pressButton('Back');
  return app;
}

function expectAnnotations() {
  expect(screen.getByRole('checkbox', {name: 'Footsteps'})).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
}

test('keeps the tag and the note when the incident is reopened', async () => {
  await annotateIncident();

  await pressButton(ROW_NAME);

  expectAnnotations();
});

test('keeps the tag and the note after a relaunch', async () => {
  const {device} = await annotateIncident();

  await relaunchApp(device);
  await pressButton('Timeline');
  await pressButton(ROW_NAME);

  expectAnnotations();
});
