import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createIncident} from '../../../test/createIncident';
import {readWorkbook} from '../../../test/exportFiles';
import {failOperations} from '../../../test/failOperations';
import {openExport, pressAndShare} from '../../../test/openScreens';
import {pressButton, pressControl, runInAct} from '../../../test/renderApp';

const WORKBOOK_BUTTON = 'Export to Excel';
const ARCHIVE_BUTTON = 'Export with audio and report';

/** Today is 2026-03-10. These are 30, 29, 7 and 6 days earlier. */
const INCIDENTS = [
  {startedAt: '2026-02-08T12:00:00Z', peakDb: 81},
  {startedAt: '2026-02-09T23:00:00Z'},
  {startedAt: '2026-03-03T23:30:00Z', tagIds: ['footsteps']},
  {startedAt: '2026-03-04T02:00:00Z'},
];

function toggleUntagged() {
  return pressControl('switch', 'Include incidents with no tag');
}

async function selectDate(device, fieldName: RegExp, date: Date) {
  await pressButton(fieldName);
  await runInAct(() => device.datePicker.select(date));
}

function expectRange(from: string, to: string) {
  const fields = screen.getAllByRole('button', {name: /^(From|To), /});
  expect(fields[0]).toHaveAccessibleName(`From, ${from}`);
  expect(fields[1]).toHaveAccessibleName(`To, ${to}`);
}

/** Starts an archive and holds it while it is being compressed. */
async function renderArchiveInProgress() {
  const app = await openExport(INCIDENTS);
  app.device.archiver.holdNextZip();
  await pressButton(ARCHIVE_BUTTON);
  await screen.findByText('Packing the ZIP file…');
  return app;
}

describe('the selection', () => {
  test('runs from the first incident to the last by default', async () => {
    await openExport(INCIDENTS);

    expectRange('8 Feb 2026', '4 Mar 2026');
  });

  test.each([
    ['7 days', '1 row will be exported'],
    ['30 days', '3 rows will be exported'],
  ])('counts today as one of %s', async (preset, expectedLabel) => {
    await openExport(INCIDENTS);

    await pressControl('radio', preset);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('takes a date from the Android dialog', async () => {
    const {device} = await openExport(INCIDENTS);

    await selectDate(device, /^From/, new Date(2026, 2, 3));

    expectRange('3 Mar 2026', '4 Mar 2026');
  });

  test('unmounts the Android dialog when it is dismissed', async () => {
    const {device} = await openExport(INCIDENTS);
    await pressButton(/^From/);

    await runInAct(device.datePicker.dismiss);

    expect(device.datePicker.getProps()).toBeNull();
  });

  test('takes a date from the iOS sheet when it is confirmed', async () => {
    const {device} = await openExport(INCIDENTS, {
      device: createFakeDevice({platform: 'ios'}),
    });
    await selectDate(device, /^To,/, new Date(2026, 1, 20));

    await pressButton('Done');

    expectRange('8 Feb 2026', '20 Feb 2026');
  });

  test('keeps its dates when the iOS sheet is closed', async () => {
    const {device} = await openExport(INCIDENTS, {
      device: createFakeDevice({platform: 'ios'}),
    });
    await selectDate(device, /^To,/, new Date(2026, 1, 20));

    await pressButton('Close');

    expectRange('8 Feb 2026', '4 Mar 2026');
  });

  test('moves the last day instead of reversing the range', async () => {
    const {device} = await openExport(INCIDENTS);

    await selectDate(device, /^From/, new Date(2026, 2, 8));

    expectRange('8 Mar 2026', '8 Mar 2026');
  });

  test('offers no day after today', async () => {
    const {device} = await openExport(INCIDENTS);

    await pressButton(/^To,/);

    expect(device.datePicker.getProps().maximumDate).toEqual(
      new Date(2026, 2, 10, 23, 59, 59, 999),
    );
  });

  test('applies the switch to the exported file', async () => {
    const {device} = await openExport(INCIDENTS);
    await toggleUntagged();

    const file = await pressAndShare(device, WORKBOOK_BUTTON);

    const {incidents} = await readWorkbook(file.bytes);
    expect(incidents.rows.map(row => row.Tags)).toEqual(['Footsteps']);
  });
});

describe('the preview', () => {
  test.each([
    '4 rows will be exported',
    'Days, 4',
    'At night, 3',
    'Highest peak, 81.0 dB',
    'Incidents by hour of day. The noisiest hour is 23:00 to 24:00, with 2 incidents.',
  ])('shows "%s"', async label => {
    await openExport(INCIDENTS);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows the clip count and size of the archive', async () => {
    await openExport([{audioUri: 'clips/a.m4a', clipDurationMs: 600_000}, {}]);

    expect(
      screen.getByText('One ZIP file with 1 clip, about 4.8 MB'),
    ).toBeOnTheScreen();
  });

  test('reads no record when the switch changes', async () => {
    const {device} = await openExport(INCIDENTS);
    device.stores.incidents.resetCallCounts();

    await toggleUntagged();

    expect(device.stores.incidents.callCounts.getString).toBe(0);
  });

  test('explains that the switch leaves nothing to export', async () => {
    await openExport([{}]);

    await toggleUntagged();

    expect(
      screen.getByText(/None of these incidents has a tag/),
    ).toBeOnTheScreen();
  });

  test('explains that the range has no incidents', async () => {
    await openExport([{startedAt: '2026-01-01T02:00:00Z'}]);

    await pressControl('radio', '7 days');

    expect(
      screen.getByText(/No incidents were recorded on these dates/),
    ).toBeOnTheScreen();
  });

  test('extends all records to an incident that is saved meanwhile', async () => {
    const {incidentRepository} = await openExport(INCIDENTS);

    await runInAct(() =>
      incidentRepository.addIncident(
        createIncident({startedAt: '2026-03-09T02:00:00Z'}),
        [],
      ),
    );

    expect(
      await screen.findByLabelText('5 rows will be exported'),
    ).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  test('shows progress before the workbook is read and written', async () => {
    const {device} = await openExport(INCIDENTS);
    let progressAtFirstRead;
    device.setOperationHook(() => {
      progressAtFirstRead ??= screen.queryAllByText('Making the Excel file…');
    });

    await pressAndShare(device, WORKBOOK_BUTTON);

    expect(progressAtFirstRead).toHaveLength(1);
  });

  test('shares once after a double press', async () => {
    const {device} = await openExport(INCIDENTS);
    const button = screen.getByRole('button', {name: WORKBOOK_BUTTON});

    await runInAct(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByRole('button', {name: WORKBOOK_BUTTON});
    expect(device.shareSheet.shares).toHaveLength(1);
  });

  test('shares the archive as a ZIP file', async () => {
    const {device} = await openExport(INCIDENTS);

    expect(await pressAndShare(device, ARCHIVE_BUTTON)).toMatchObject({
      path: '/cache/exports/noise-log_2026-02-08_2026-03-04.zip',
      mimeType: 'application/zip',
    });
  });

  test('shows a toast when sharing fails', async () => {
    const {device} = await openExport(INCIDENTS);
    device.shareSheet.failNextShare();

    await pressButton(WORKBOOK_BUTTON);

    expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('shows a toast when the file cannot be written', async () => {
    const {device} = await openExport(INCIDENTS);
    failOperations(device, ({method}) => method === 'writeBase64');

    await pressButton(WORKBOOK_BUTTON);

    expect(await screen.findByText(/couldn’t be made/)).toBeOnTheScreen();
  });

  test('says how much space to free', async () => {
    const {device} = await openExport([
      {audioUri: 'clips/a.m4a', clipDurationMs: 600_000},
    ]);
    device.fileSystem.setFreeBytes(5_000_000);

    await pressButton(ARCHIVE_BUTTON);

    expect(await screen.findByText(/Free up 6 MB/)).toBeOnTheScreen();
  });

  test('withdraws the space warning when the selection changes', async () => {
    const {device} = await openExport(INCIDENTS);
    device.fileSystem.setFreeBytes(0);
    await pressButton(ARCHIVE_BUTTON);
    await screen.findByText('Not enough space');

    await pressControl('radio', '7 days');

    expect(screen.queryByText('Not enough space')).toBeNull();
  });

  test('returns to the buttons with no error after Cancel', async () => {
    await renderArchiveInProgress();

    await pressButton('Cancel');

    await screen.findByRole('button', {name: ARCHIVE_BUTTON});
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('cancels the archive when the screen is left', async () => {
    const {device} = await renderArchiveInProgress();

    await pressButton('Back');

    await waitFor(() =>
      expect(device.fileSystem.listPaths('/cache')).toEqual([]),
    );
  });
});

test('does not show the previous row count while it reads again', async () => {
  const {incidentRepository} = await openExport(INCIDENTS);
  await pressButton('Back');
  await runInAct(() =>
    incidentRepository.addIncident(createIncident(INCIDENTS[1]), []),
  );

  fireEvent.press(screen.getByRole('button', {name: 'Export'}));

  expect(screen.queryByLabelText('4 rows will be exported')).toBeNull();
  await screen.findByLabelText('5 rows will be exported');
});
