import {screen} from '@testing-library/react-native';
import {failOperations} from '../../../test/failOperations';
import {openIncidentDetail, ROW_NAME} from '../../../test/openScreens';
import {pressButton, pressControl, typeText} from '../../../test/renderApp';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('saves 1 s after the last edit', async () => {
  const {advanceClock, getStoredIncident} = await openIncidentDetail();
  await typeText('Note', 'Bed');
  await advanceClock(900);
  await typeText('Note', 'Bedroom');

  await advanceClock(999);
  expect(getStoredIncident().note).toBe('');
  await advanceClock(1);

  expect(getStoredIncident().note).toBe('Bedroom');
});

test('shows "Saving" until the note is saved', async () => {
  const {advanceClock} = await openIncidentDetail();

  await typeText('Note', 'Bedroom');
  expect(screen.getByText('Saving')).toBeVisible();
  await advanceClock(1000);

  expect(screen.getByText('Saved')).toBeVisible();
});

test('saves when the screen is left 200 ms after typing', async () => {
  const {advanceClock, getStoredIncident} = await openIncidentDetail();
  await typeText('Note', 'Bedroom');
  await advanceClock(200);

  await pressButton('Back');

  expect(getStoredIncident().note).toBe('Bedroom');
});

test('saves when the app is left 200 ms after typing', async () => {
  const {advanceClock, getStoredIncident, setForeground} =
    await openIncidentDetail();
  await typeText('Note', 'Bedroom');
  await advanceClock(200);

  await setForeground(false);

  expect(getStoredIncident().note).toBe('Bedroom');
});

test('saves at once an edit that arrives in the background', async () => {
  const {getStoredIncident, setForeground} = await openIncidentDetail();
  await setForeground(false);

  await typeText('Note', '안방');

  expect(getStoredIncident().note).toBe('안방');
});

test('keeps unsaved text when the incident is refetched', async () => {
  await openIncidentDetail({note: 'Old'});
  await typeText('Note', 'New');

  await pressControl('checkbox', 'Footsteps');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New');
});

test('stores an emoji whole as the last character of a full note', async () => {
  const note = 'a'.repeat(1999);
  const {advanceClock, getStoredIncident} = await openIncidentDetail({note});

  await typeText('Note', note + FAMILY_EMOJI + FAMILY_EMOJI);
  await advanceClock(1000);

  expect(getStoredIncident().note).toBe(note + FAMILY_EMOJI);
});

test('says when the note is full', async () => {
  await openIncidentDetail({note: FAMILY_EMOJI.repeat(2000)});

  expect(screen.getByText('Note is full · 2,000 / 2,000')).toBeVisible();
});

test('does not recreate an incident that is deleted right after typing', async () => {
  const {advanceClock, getStoredIncident} = await openIncidentDetail();
  await typeText('Note', 'Bedroom');

  await pressButton('Delete incident');
  await pressButton('Delete');
  await advanceClock(1000);

  expect(getStoredIncident()).toBeUndefined();
});

describe('when the store rejects writes', () => {
  async function typeWithFailingStore() {
    const app = await openIncidentDetail();
    const restoreOperations = failOperations(
      app.device,
      ({isWrite}) => isWrite,
    );
    await typeText('Note', 'Bedroom');
    return {...app, restoreOperations};
  }

  test('flags the note as not saved', async () => {
    const {advanceClock} = await typeWithFailingStore();

    await advanceClock(1000);

    expect(screen.getByText('Not saved')).toBeVisible();
  });

  test('saves the note on a retry', async () => {
    const {advanceClock, getStoredIncident, restoreOperations} =
      await typeWithFailingStore();
    await advanceClock(1000);
    restoreOperations();

    await pressButton('Try again');

    expect(getStoredIncident().note).toBe('Bedroom');
  });

  test('warns on leaving the screen', async () => {
    await typeWithFailingStore();

    await pressButton('Back');

    expect(
      screen.getByText(/Open the incident to try again/),
    ).toBeOnTheScreen();
  });

  test('keeps the text until the incident is reopened', async () => {
    await typeWithFailingStore();

    await pressButton('Back');
    await pressButton(ROW_NAME);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bedroom');
  });
});
