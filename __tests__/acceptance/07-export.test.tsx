import {readWorkbook} from '../../test/exportFiles';
import {openExport, pressAndShare} from '../../test/openScreens';

async function exportAllRecords() {
  const {device} = await openExport([
    {startedAt: '2026-03-09T01:00:00Z', durationMs: 3000, peakDb: 70},
    {startedAt: '2026-03-09T23:59:58Z', durationMs: 4500, peakDb: 74.6},
    {startedAt: '2026-03-10T02:00:00Z', durationMs: 1200, peakDb: 61},
    {startedAt: '2026-03-10T03:00:00Z', durationMs: 2000, peakDb: 58},
  ]);
  const file = await pressAndShare(device, 'Export to Excel');
  return {file, ...(await readWorkbook(file.bytes))};
}

test('shares an .xlsx file that is named after the range', async () => {
  const {file} = await exportAllRecords();

  expect(file).toMatchObject({
    path: expect.stringMatching(/\/noise-log_2026-03-09_2026-03-10\.xlsx$/),
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  });
});

test('has the sheets Incidents and Summary', async () => {
  const {sheetNames} = await exportAllRecords();

  expect(sheetNames).toEqual(['Incidents', 'Summary']);
});

test('has the listed columns', async () => {
  const {incidents} = await exportAllRecords();

  expect(incidents.headers).toEqual([
    'Date',
    'Start time',
    'End time',
    'Duration (s)',
    'Peak dB',
    'Leq dB',
    'Threshold dB',
    'Tags',
    'Notes',
  ]);
});

test('has a row for each of the 4 incidents', async () => {
  const {incidents} = await exportAllRecords();

  expect(incidents.rows.map(row => row['Start time'])).toEqual([
    '01:00:00',
    '23:59:58',
    '02:00:00',
    '03:00:00',
  ]);
});

test('summarises the 2 days', async () => {
  const {summary} = await exportAllRecords();

  expect(summary.rows.map(Object.values)).toEqual([
    ['2026-03-09', 2, 74.6, 7.5],
    ['2026-03-10', 2, 61, 3.2],
  ]);
});
