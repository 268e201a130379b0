import {createFormatters} from '@helpers/createFormatters';
import {createI18n} from '@locales/createI18n';
import {formatSessionBounds} from '@modules/monitoring/helpers/formatSessionBounds';

function formatBounds(startedAt: string, endedAt: string) {
  return formatSessionBounds(
    {startMs: Date.parse(startedAt), endMs: Date.parse(endedAt)},
    '2026-03-10',
    createFormatters(createI18n('en')),
  );
}

test('gives only times for a night that ended today', () => {
  expect(formatBounds('2026-03-09T23:10Z', '2026-03-10T06:52Z')).toEqual({
    start: '23:10',
    end: '06:52',
  });
});

test('dates the start of an earlier night', () => {
  expect(formatBounds('2026-03-07T23:10Z', '2026-03-08T06:52Z')).toEqual({
    start: 'Sat, 7 Mar · 23:10',
    end: '06:52',
  });
});

test('dates both ends of a session of 24 hours or more', () => {
  expect(formatBounds('2026-03-08T23:10Z', '2026-03-10T06:52Z')).toEqual({
    start: 'Sun, 8 Mar · 23:10',
    end: 'Tue, 10 Mar · 06:52',
  });
});
