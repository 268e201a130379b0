import {XMLParser} from 'fast-xml-parser';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {exportArchive, launchWithIncidents} from '../../../test/exportFiles';
import {startMonitoring} from '../../../test/launchServices';

async function exportReport(overridesList, request = {}, options = {}) {
  const app = await launchWithIncidents(overridesList, options);
  return (await exportArchive(app, request)).report;
}

function getFigure(report: string, label: string) {
  return report.split(`<dt>${label}</dt><dd>`)[1].split('<')[0];
}

function getNote(report: string) {
  const [element] = report.match(/<p class="note">[^<]*<\/p>/);
  const options = {htmlEntities: true, parseTagValue: false, trimValues: false};
  return new XMLParser(options).parse(element).p;
}

test('counts the incidents that start from 22:00 until before 06:00 as night', async () => {
  const report = await exportReport(
    ['05:59:59', '06:00:00', '21:59:59', '22:00:00'].map(time => ({
      startedAt: `2026-03-10T${time}Z`,
    })),
  );

  expect(getFigure(report, 'At night (22:00–06:00)')).toBe('2');
});

test('sums noisy time from the rounded durations, as the workbook does', async () => {
  const report = await exportReport([
    {durationMs: 1049},
    {durationMs: 1049},
    {durationMs: 1049},
  ]);

  expect(getFigure(report, 'Noisy time')).toBe('3\u00a0s');
});

test('gives the highest peak of all days', async () => {
  const report = await exportReport([
    {startedAt: '2026-03-08T02:00:00Z', peakDb: 81.25},
    {startedAt: '2026-03-10T02:00:00Z', peakDb: 70},
  ]);

  expect(getFigure(report, 'Highest peak')).toBe('81.3\u00a0dB');
});

test('counts the running session as monitored time', async () => {
  const app = await startMonitoring();
  await app.emitQuiet(58_000);

  const {report} = await exportArchive(app, {
    range: {from: '2026-03-10', to: '2026-03-10'},
  });

  expect(getFigure(report, 'Hours monitored')).toMatch(
    /^1\u00a0min( 1\u00a0s)?$/,
  );
});

test('says how many untagged incidents were left out', async () => {
  const report = await exportReport([{}, {}, {tagIds: ['footsteps']}], {
    includesUntagged: false,
  });

  expect(report).toContain('2 incidents with no tag were left out');
});

test('does not call an hour quiet when incidents were left out', async () => {
  const report = await exportReport([{}, {tagIds: ['footsteps']}], {
    includesUntagged: false,
  });

  expect(report).toContain('Monitored, no tagged incident');
});

test('lists each threshold and calibration offset once', async () => {
  const report = await exportReport([
    {thresholdDb: 55, calibrationOffsetDb: 0},
    {thresholdDb: 48, calibrationOffsetDb: -3},
    {thresholdDb: 55, calibrationOffsetDb: 0},
  ]);

  expect(report).toContain(
    'Thresholds used: 48\u00a0dB, 55\u00a0dB. Calibration offsets used: −3\u00a0dB, 0\u00a0dB.',
  );
});

test('leaves out the impulse trigger when it is disabled', async () => {
  const report = await exportReport(
    [{}],
    {},
    {settings: {isImpulseDetectionEnabled: false}},
  );

  expect(report).not.toContain('three separate sounds');
});

test('names the platform that measured the levels', async () => {
  const device = createFakeDevice({platform: 'ios'});

  expect(await exportReport([{}], {}, {device})).toContain(
    'These levels come from an iPhone.',
  );
});

test.each([
  [{audioUnavailableReason: null, audioDeleted: true}, 'the clip was deleted'],
  [{audioUnavailableReason: 'storageFull'}, 'the phone’s storage was full'],
  [{audioUnavailableReason: 'pending'}, 'the clip was still being saved'],
])('explains the absent audio of %j', async (overrides, expectedText) => {
  expect(await exportReport([overrides])).toContain(expectedText);
});

test('is written in the language of the app', async () => {
  const device = createFakeDevice({languageCodes: ['ko']});

  expect(await exportReport([{}], {}, {device})).toContain(
    '<h1>소음 기록 보고서</h1>',
  );
});

test.each([
  '=1+1',
  '@SUM(A1)',
  '<script>alert("x")</script>',
  '&amp;',
  '_x0041_',
  '{{count}} $t(report.title)',
  'line one\nline two',
  '새벽에 쿵쿵',
  '😡👨‍👩‍👧',
])('keeps the note %j as text', async note => {
  expect(getNote(await exportReport([{note}]))).toBe(note);
});

test('replaces a lone surrogate, U+FFFF and a control character', async () => {
  const report = await exportReport([{note: 'a\uD83Db\uFFFFc\u0000'}]);

  expect(getNote(report)).toBe('a\uFFFDb\uFFFDc\uFFFD');
});

test('escapes markup in a tag label', async () => {
  const app = await launchWithIncidents([{id: 'incident'}]);
  const tag = app.tagRepository.addTag('<script>');
  app.incidentRepository.updateIncident('incident', {tagIds: [tag.id]});

  const {report} = await exportArchive(app);

  expect(report).toContain('<span class="tag">&lt;script&gt;</span>');
});
