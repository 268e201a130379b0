import {summarizeDay} from '@modules/export/helpers/exportSummary';
import {buildChartRows} from '@modules/export/helpers/report/buildChartRows';
import {createIncident} from '../../../test/createIncident';

function createInterval(startedAt: string, endedAt: string) {
  return {startMs: Date.parse(startedAt), endMs: Date.parse(endedAt)};
}

/** Returns the coverage of the hours from 00:00 to 05:00. */
function getEarlyCoverage(date: string, interval) {
  const [row] = buildChartRows({range: {from: date, to: date}, days: []}, [
    interval,
  ]);
  return row.cells.slice(0, 5).map(cell => cell.coverage);
}

test('tells fully, partly and not monitored hours apart', () => {
  const interval = createInterval('2026-03-10T01:30Z', '2026-03-10T03:58Z');

  expect(getEarlyCoverage('2026-03-10', interval)).toEqual([
    'none',
    'partial',
    'full',
    'full',
    'none',
  ]);
});

test('uses local hours in a zone with a half-hour offset', () => {
  setTimeZone('Asia/Kolkata');
  const interval = createInterval(
    '2026-03-10T01:00+05:30',
    '2026-03-10T03:00+05:30',
  );

  expect(getEarlyCoverage('2026-03-10', interval)).toEqual([
    'none',
    'full',
    'full',
    'none',
    'none',
  ]);
});

test('does not mark the hour that daylight saving time skips as unmonitored', () => {
  setTimeZone('Europe/Berlin');
  const interval = createInterval(
    '2026-03-29T00:00+01:00',
    '2026-03-29T04:00+02:00',
  );

  expect(getEarlyCoverage('2026-03-29', interval)).toEqual([
    'full',
    'full',
    'skipped',
    'full',
    'none',
  ]);
});

test('keeps later hours aligned after a repeated hour', () => {
  setTimeZone('Europe/Berlin');
  const interval = createInterval(
    '2026-10-25T01:00+02:00',
    '2026-10-25T04:00+01:00',
  );

  expect(getEarlyCoverage('2026-10-25', interval)).toEqual([
    'none',
    'full',
    'full',
    'full',
    'none',
  ]);
});

test('merges consecutive unmonitored days into one row', () => {
  const log = {range: {from: '2024-01-01', to: '2026-03-12'}, days: []};

  const rows = buildChartRows(log, [
    createInterval('2026-03-09T22:00Z', '2026-03-10T06:00Z'),
  ]);

  expect(rows).toMatchObject([
    {kind: 'gap', range: {from: '2024-01-01', to: '2026-03-08'}},
    {kind: 'day', date: '2026-03-09'},
    {kind: 'day', date: '2026-03-10'},
    {kind: 'gap', range: {from: '2026-03-11', to: '2026-03-12'}},
  ]);
});

test('counts an incident in the hour in which it started', () => {
  const date = '2026-03-10';
  const summary = summarizeDay([
    createIncident({startedAt: '2026-03-10T02:59:59Z'}),
  ]);

  const [row] = buildChartRows(
    {range: {from: date, to: date}, days: [{date, summary}]},
    [],
  );

  expect(row.cells.slice(2, 4).map(cell => cell.incidentCount)).toEqual([1, 0]);
});
