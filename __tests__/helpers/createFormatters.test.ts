import {createFormatters} from '@helpers/createFormatters';
import {createI18n} from '@locales/createI18n';

const TODAY = '2027-01-11';
const english = createFormatters(createI18n('en'));
const korean = createFormatters(createI18n('ko'));

test.each([
  ['2027-01-10', 'Sun, 10 January', '1월 10일 (일)'],
  ['2026-12-14', 'Mon, 14 December 2026', '2026년 12월 14일 (월)'],
])('formats the day heading of %s', (date, expectedEnglish, expectedKorean) => {
  expect(english.formatDayHeading(date, TODAY)).toBe(expectedEnglish);
  expect(korean.formatDayHeading(date, TODAY)).toBe(expectedKorean);
});

test.each([
  ['2027-01-10T23:21:07Z', 'Sun, 10 Jan · 23:21', '1월 10일 (일) · 23:21'],
  ['2026-12-14T03:05:00Z', '14 Dec 2026 · 03:05', '2026년 12월 14일 · 03:05'],
])('formats the date and time %s', (time, expectedEnglish, expectedKorean) => {
  expect(english.formatDateTime(time, TODAY)).toBe(expectedEnglish);
  expect(korean.formatDateTime(time, TODAY)).toBe(expectedKorean);
});

test('keeps the day of a local date in a zone west of UTC', () => {
  setTimeZone('America/Los_Angeles');

  expect(english.formatDate('2026-12-14')).toBe('14\u00a0Dec 2026');
});

test('formats a month', () => {
  expect(english.formatMonth(TODAY)).toBe('January 2027');
  expect(korean.formatMonth(TODAY)).toBe('2027년 1월');
});

test('formats a time in the zone of the device', () => {
  setTimeZone('Asia/Seoul');

  expect(english.formatTime('2027-01-10T14:21:07Z')).toBe('23:21');
  expect(english.formatTimeWithSeconds('2027-01-10T14:21:07Z')).toBe(
    '23:21:07',
  );
});

test.each([
  [0, '0\u00a0s', '0초'],
  [1500, '1.5\u00a0s', '1.5초'],
  [9960, '10\u00a0s', '10초'],
  [42_300, '42\u00a0s', '42초'],
  [59_600, '1\u00a0min', '1분'],
  [72_000, '1\u00a0min 12\u00a0s', '1분 12초'],
  [3_599_600, '1\u00a0h', '1시간'],
  [7_190_000, '2\u00a0h', '2시간'],
  [33_720_000, '9\u00a0h 22\u00a0min', '9시간 22분'],
])(
  'formats a duration of %d ms',
  (durationMs, expectedEnglish, expectedKorean) => {
    expect(english.formatDuration(durationMs)).toBe(expectedEnglish);
    expect(korean.formatDuration(durationMs)).toBe(expectedKorean);
  },
);

test.each([
  [-200, '0:00'],
  [14_900, '0:14'],
  [372_000, '6:12'],
  [3_723_000, '1:02:03'],
])('formats a timer at %d ms as %s', (elapsedMs, expected) => {
  expect(english.formatTimer(elapsedMs)).toBe(expected);
});

test.each([
  [67.6, 0, '68\u00a0dB'],
  [81, 1, '81.0\u00a0dB'],
  [74.55, 1, '74.6\u00a0dB'],
  [-3, 0, '−3\u00a0dB'],
  [-0.2, 0, '0\u00a0dB'],
] as const)(
  'formats %d dB with %d decimals as %s',
  (levelDb, decimalCount, expected) => {
    expect(english.formatDecibels(levelDb, decimalCount)).toBe(expected);
  },
);

test('groups the digits of a count', () => {
  expect(english.formatCount(2000)).toBe('2,000');
});

test.each([
  [0, '0\u00a0kB'],
  [48_200, '48\u00a0kB'],
  [999_600, '1\u00a0MB'],
  [2_440_000, '2.4\u00a0MB'],
  [31_000_000, '31\u00a0MB'],
  [1_250_000_000, '1.3\u00a0GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(english.formatByteSize(sizeBytes)).toBe(expected);
});
