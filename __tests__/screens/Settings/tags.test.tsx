import {screen} from '@testing-library/react-native';
import {createIncident} from '../../../test/createIncident';
import {failOperations} from '../../../test/failOperations';
import {openSettings} from '../../../test/openScreens';
import {pressAndroidBack} from '../../../test/pressAndroidBack';
import {pressButton, runInAct, typeText} from '../../../test/renderApp';

function getInput() {
  return screen.getByLabelText('Tag name');
}

async function addTag(label: string) {
  await pressButton('New tag');
  await typeText('Tag name', label);
  await pressButton('Add tag');
}

function openWithPianoTag(incidentCount = 0) {
  return openSettings({
    arrange({tagRepository, incidentRepository}) {
      const {id} = tagRepository.addTag('Piano');
      for (let index = 0; index < incidentCount; index += 1) {
        incidentRepository.addIncident(createIncident({tagIds: [id]}), []);
      }
    },
  });
}

test('an added tag appears in the list', async () => {
  await openSettings();

  await addTag('  Piano 🎹 ');

  expect(screen.getByRole('button', {name: 'Rename Piano 🎹'})).toBeVisible();
});

test('the form is empty again after a tag is added', async () => {
  await openSettings();
  await addTag('Piano');

  await pressButton('New tag');

  expect(getInput()).toHaveDisplayValue('');
});

test.each([
  [' ', 'Enter a name for the tag.'],
  ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ['FOOTSTEPS', 'You already have a tag with this name.'],
])('the label "%s" shows "%s"', async (label, expectedMessage) => {
  await openSettings();

  await addTag(label);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('the error disappears when the label is corrected', async () => {
  await openSettings();
  await addTag('Footsteps');

  await typeText('Tag name', 'Footsteps upstairs');

  expect(screen.queryByText(/already have a tag/)).toBeNull();
});

test('a failed save is shown beside the typed label', async () => {
  const {device} = await openSettings();
  failOperations(device, ({isWrite}) => isWrite);

  await addTag('Piano');

  expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  expect(getInput()).toHaveDisplayValue('Piano');
});

test('a built-in tag can be renamed', async () => {
  await openSettings();
  await pressButton('Rename Footsteps');

  await typeText('Tag name', 'Stomping');
  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Rename Stomping'})).toBeVisible();
});

test('a built-in tag has no delete button', async () => {
  await openSettings();

  expect(screen.queryByRole('button', {name: 'Delete Footsteps'})).toBeNull();
});

describe('closing the form', () => {
  test('asks nothing if the label is unchanged', async () => {
    await openSettings();
    await pressButton('Rename Footsteps');

    await pressButton('Close');

    expect(screen.getByRole('heading', {name: 'Tags'})).toBeVisible();
  });

  test('keeps the typed label after "Keep editing"', async () => {
    await openSettings();
    await pressButton('New tag');
    await typeText('Tag name', 'Piano');
    await runInAct(pressAndroidBack);

    await pressButton('Keep editing');

    expect(getInput()).toHaveDisplayValue('Piano');
  });

  test('clears the typed label after "Discard"', async () => {
    await openSettings();
    await pressButton('New tag');
    await typeText('Tag name', 'Piano');
    await pressButton('Close');

    await pressButton('Discard');
    await pressButton('Rename Footsteps');

    expect(getInput()).toHaveDisplayValue('Footsteps');
  });
});

describe('deleting a tag', () => {
  test.each([
    [0, /No incidents have this tag/],
    [1, /removed from 1 incident\./],
    [3, /removed from 3 incidents\./],
  ])('with %d incidents says %s', async (incidentCount, expectedText) => {
    await openWithPianoTag(incidentCount);

    await pressButton('Delete Piano');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('removes it from the list', async () => {
    await openWithPianoTag(1);
    await pressButton('Delete Piano');

    await pressButton('Delete');

    expect(screen.queryByText(/Piano/)).toBeNull();
  });

  test('can be cancelled', async () => {
    await openWithPianoTag(1);
    await pressButton('Delete Piano');

    await pressButton('Cancel');

    expect(screen.getByText('Piano')).toBeVisible();
  });

  test('shows a failure', async () => {
    const {device} = await openWithPianoTag(1);
    failOperations(device, ({isWrite}) => isWrite);
    await pressButton('Delete Piano');

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
  });
});
