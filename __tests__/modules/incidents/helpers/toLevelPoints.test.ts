import {toLevelPoints} from '@modules/incidents/helpers/toLevelPoints';

test('centres each sample in its interval and spans the whole duration', () => {
  expect(toLevelPoints([60, 70], 1000)).toEqual([
    {timeMs: 0, levelDb: 60},
    {timeMs: 250, levelDb: 60},
    {timeMs: 750, levelDb: 70},
    {timeMs: 1000, levelDb: 70},
  ]);
});

test('returns no point without samples', () => {
  expect(toLevelPoints([], 1000)).toEqual([]);
});
