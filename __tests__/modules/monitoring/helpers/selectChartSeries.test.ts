import {selectChartSeries} from '@modules/monitoring/helpers/selectChartSeries';

function createLevel(endMs: number, isDigitalSilence = false) {
  return {startMs: endMs - 100, endMs, levelDb: 40, isDigitalSilence};
}

test('leaves out levels older than 60 s', () => {
  const levels = [createLevel(9900), createLevel(10_000)];

  expect(selectChartSeries(levels, 70_000).points).toEqual([
    {timeMs: 10_000, levelDb: 40},
  ]);
});

test('leaves out digital silence', () => {
  const levels = [createLevel(100, true), createLevel(200)];

  expect(selectChartSeries(levels, 200).points).toEqual([
    {timeMs: 200, levelDb: 40},
  ]);
});
