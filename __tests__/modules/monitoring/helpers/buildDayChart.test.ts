import {
  buildDayChart,
  DAY_COLUMN_COUNT,
} from '@modules/monitoring/helpers/buildDayChart';
import {createIncident} from '../../../../test/createIncident';

describe.each([
  {
    date: '2026-03-29',
    hourCount: 23,
    tickHours: [0, 5, 11, 17, 23],
    lastMinuteAt: '2026-03-29T22:59:00Z',
  },
  {
    date: '2026-10-25',
    hourCount: 25,
    tickHours: [0, 7, 13, 19, 25],
    lastMinuteAt: '2026-10-25T23:59:00Z',
  },
])(
  'on a day of $hourCount hours',
  ({date, hourCount, tickHours, lastMinuteAt}) => {
    beforeEach(() => setTimeZone('Europe/London'));

    test('positions the ticks at their wall-clock times', () => {
      const {ticks} = buildDayChart(date, [], []);

      expect(ticks.map(tick => tick.leftRatio)).toEqual(
        tickHours.map(hour => hour / hourCount),
      );
    });

    test('puts an incident at 23:59 in the last column', () => {
      const {bars} = buildDayChart(
        date,
        [createIncident({startedAt: lastMinuteAt})],
        [],
      );

      expect(bars).toMatchObject([{columnIndex: DAY_COLUMN_COUNT - 1}]);
    });
  },
);

test('positions a monitored interval by its share of the day', () => {
  const interval = {
    startMs: Date.parse('2026-03-10T06:00:00Z'),
    endMs: Date.parse('2026-03-10T18:00:00Z'),
  };

  expect(buildDayChart('2026-03-10', [], [interval]).monitoredSpans).toEqual([
    {leftRatio: 0.25, widthRatio: 0.5},
  ]);
});

test('builds one bar a column for 500 incidents', () => {
  const incidents = Array.from({length: 500}, (_, index) =>
    createIncident({
      startedAt: new Date(
        Date.UTC(2026, 2, 10, 0, 0, index * 172),
      ).toISOString(),
    }),
  );

  expect(buildDayChart('2026-03-10', incidents, []).bars).toHaveLength(
    DAY_COLUMN_COUNT,
  );
});

test('sizes a bar by the loudest incident of its column', () => {
  const incidents = [95, 60].map(peakDb => createIncident({peakDb}));

  expect(buildDayChart('2026-03-10', incidents, []).bars).toMatchObject([
    {heightRatio: 1},
  ]);
});

test.each([
  [69.9, false],
  [70, true],
])(
  'sets isSevere for a peak of %d dB over a threshold of 55 dB to %s',
  (peakDb, isSevere) => {
    expect(
      buildDayChart('2026-03-10', [createIncident({peakDb})], []).bars,
    ).toMatchObject([{isSevere}]);
  },
);
