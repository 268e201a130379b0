import fc from 'fast-check';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {exportWorkbook, launchWithIncidents} from '../../../test/exportFiles';

async function exportIncidents(overridesList, request = {}) {
  return exportWorkbook(await launchWithIncidents(overridesList), request);
}

async function exportRow(overrides) {
  const {incidents} = await exportIncidents([overrides]);
  return incidents.rows[0];
}

test('writes an incident with its levels and duration rounded to one decimal', async () => {
  const row = await exportRow({
    startedAt: '2026-03-10T02:04:05.900Z',
    durationMs: 12_349,
    peakDb: 74.55,
    leqDb: 61.04,
    tagIds: ['childrenRunning', 'footsteps'],
    note: 'Bedroom',
  });

  expect(row).toEqual({
    Date: '2026-03-10',
    'Start time': '02:04:05',
    'End time': '02:04:18',
    'Duration (s)': 12.3,
    'Peak dB': 74.6,
    'Leq dB': 61,
    'Threshold dB': 55,
    Tags: 'Footsteps, Children running',
    Notes: 'Bedroom',
  });
});

test('lists incidents oldest first', async () => {
  const {incidents} = await exportIncidents([
    {startedAt: '2026-03-10T05:00:00Z', note: 'third'},
    {startedAt: '2025-12-31T23:00:00Z', note: 'first'},
    {startedAt: '2026-03-10T01:00:00Z', note: 'second'},
  ]);

  expect(incidents.rows.map(row => row.Notes)).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('includes both bounds of the range and nothing outside it', async () => {
  const {incidents} = await exportIncidents(
    [
      {startedAt: '2026-03-01T23:59:59.999Z'},
      {startedAt: '2026-03-02T00:00:00.000Z'},
      {startedAt: '2026-03-04T23:59:59.999Z'},
      {startedAt: '2026-03-05T00:00:00.000Z'},
    ],
    {range: {from: '2026-03-02', to: '2026-03-04'}},
  );

  expect(incidents.rows.map(row => row.Date)).toEqual([
    '2026-03-02',
    '2026-03-04',
  ]);
});

test('puts a filter on every column and row', async () => {
  const {incidents} = await exportIncidents([{}, {}]);

  expect(incidents.worksheet.autoFilter).toBe('A1:I3');
});

test('names the sheets in the language of the app', async () => {
  const device = createFakeDevice({languageCodes: ['ko']});
  const app = await launchWithIncidents([{}], {device});

  const {sheetNames} = await exportWorkbook(app);

  expect(sheetNames).toEqual(['소음 기록', '요약']);
});

test('exports every row when reading takes several chunks', async () => {
  const startTimesMs = Array.from(
    {length: 600},
    (_, index) => Date.UTC(2026, 0, 1) + index * 3_600_000,
  );

  const {incidents} = await exportIncidents(
    startTimesMs.map(ms => ({startedAt: new Date(ms).toISOString()})),
  );

  expect(incidents.rows).toHaveLength(600);
});

describe('local time', () => {
  test.each([
    [
      'Asia/Seoul',
      '2026-03-09T15:00:00Z',
      '2026-03-10',
      '00:00:00',
      '00:02:00',
    ],
    [
      'Asia/Seoul',
      '2026-03-10T14:59:59Z',
      '2026-03-10',
      '23:59:59',
      '00:01:59',
    ],
    [
      'Europe/Berlin',
      '2026-03-29T00:59:00Z',
      '2026-03-29',
      '01:59:00',
      '03:01:00',
    ],
    [
      'Europe/Berlin',
      '2026-10-25T00:59:00Z',
      '2026-10-25',
      '02:59:00',
      '02:01:00',
    ],
    [
      'America/Los_Angeles',
      '2026-03-08T07:30:15Z',
      '2026-03-07',
      '23:30:15',
      '23:32:15',
    ],
    [
      'America/Los_Angeles',
      '2026-11-01T08:59:00Z',
      '2026-11-01',
      '01:59:00',
      '01:01:00',
    ],
  ])(
    'in %s, 2 minutes from %s are %s %s to %s',
    async (timeZone, startedAt, date, startTime, endTime) => {
      setTimeZone(timeZone);

      const row = await exportRow({startedAt, durationMs: 120_000});

      expect(row).toMatchObject({
        Date: date,
        'Start time': startTime,
        'End time': endTime,
        'Duration (s)': 120,
      });
    },
  );
});

describe('Summary', () => {
  test('sums the rounded durations of the rows', async () => {
    const {summary} = await exportIncidents([
      {durationMs: 1049},
      {durationMs: 1049},
      {durationMs: 1049},
    ]);

    expect(summary.rows[0]['Total duration (s)']).toBe(3);
  });

  test('has no row for a day whose incidents are all omitted', async () => {
    const {summary} = await exportIncidents(
      [
        {startedAt: '2026-03-09T02:00:00Z'},
        {startedAt: '2026-03-10T02:00:00Z', tagIds: ['footsteps']},
      ],
      {includesUntagged: false},
    );

    expect(summary.rows.map(row => row.Date)).toEqual(['2026-03-10']);
  });

  test('equals the count, maximum and sum of the rows of each day', async () => {
    const overridesArbitrary = fc.record({
      startedAt: fc
        .integer({min: Date.UTC(2026, 2, 1), max: Date.UTC(2026, 2, 4)})
        .map(timeMs => new Date(timeMs).toISOString()),
      durationMs: fc.integer({min: 500, max: 1_800_000}),
      peakDb: fc.double({min: 30, max: 110, noNaN: true}),
    });
    const property = fc.asyncProperty(
      fc.array(overridesArbitrary, {minLength: 1}),
      async overridesList => {
        const {incidents, summary} = await exportIncidents(overridesList);

        const dates = [...new Set(incidents.rows.map(row => row.Date))];
        const expectedRows = dates.map(date => {
          const rows = incidents.rows.filter(row => row.Date === date);
          return {
            Date: date,
            Count: rows.length,
            'Max peak dB': Math.max(...rows.map(row => row['Peak dB'])),
            'Total duration (s)': expect.closeTo(
              rows.reduce((sum, row) => sum + row['Duration (s)'], 0),
              6,
            ),
          };
        });
        expect(summary.rows).toEqual(expectedRows);
      },
    );

    await fc.assert(property, {numRuns: 15});
  });
});

describe('text', () => {
  test.each([
    '=1+1',
    '@SUM(A1)',
    '+1',
    '007',
    '<script>',
    '&amp;',
    '_x0041_',
    '_x0041_x0042_',
    '_x005F_',
    'line one\nline two',
    '  indented\t',
    '새벽에 쿵쿵',
    '😡👨‍👩‍👧',
  ])('keeps the note %j as text', async note => {
    expect((await exportRow({note})).Notes).toBe(note);
  });

  test('keeps a tag that looks like a formula as text', async () => {
    const app = await launchWithIncidents([{id: 'incident'}]);
    const tag = app.tagRepository.addTag('=1+1');
    app.incidentRepository.updateIncident('incident', {tagIds: [tag.id]});

    const {incidents} = await exportWorkbook(app);

    expect(incidents.rows[0].Tags).toBe('=1+1');
  });

  test.each([
    ['a lone high surrogate', '\uD83D'],
    ['a lone low surrogate', '\uDE21'],
    ['U+FFFF', '\uFFFF'],
    ['NUL', '\u0000'],
    ['ESC', '\u001B'],
  ])('replaces %s with U+FFFD', async (_name, character) => {
    expect((await exportRow({note: `a${character}b`})).Notes).toBe('a\uFFFDb');
  });

  test('writes CRLF as one line break', async () => {
    expect((await exportRow({note: 'a\r\nb'})).Notes).toBe('a\nb');
  });

  test('truncates a note of combining marks to the limit of a cell', async () => {
    const row = await exportRow({note: `a${'\u0301'.repeat(40_000)}`});

    expect(row.Notes).toHaveLength(32_767);
  });
});
