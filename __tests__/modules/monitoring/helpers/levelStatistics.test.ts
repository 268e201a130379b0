import {calculateSuggestion} from '@modules/monitoring/helpers/calculateSuggestion';
import {
  addToStatistics,
  calculateLeqDb,
  EMPTY_STATISTICS,
} from '@modules/monitoring/helpers/levelStatistics';
import {toLevelDb} from '@modules/settings/helpers/toLevelDb';

test.each([
  [-35, 0, 55],
  [-35, 7, 62],
  [0, 20, 110],
  [-160, 0, 0],
  [50, 0, 130],
])(
  '%d dBFS with an offset of %d dB is %d dB',
  (levelDbfs, offsetDb, expectedDb) => {
    expect(toLevelDb(levelDbfs, offsetDb)).toBe(expectedDb);
  },
);

test('Leq averages energy, not decibels', () => {
  const statistics = [60, 80].reduce(addToStatistics, EMPTY_STATISTICS);

  expect(calculateLeqDb(statistics)).toBeCloseTo(77.033, 3);
});

test('the Leq of a constant level does not round above the peak', () => {
  const statistics = Array(1000)
    .fill(63.7)
    .reduce(addToStatistics, EMPTY_STATISTICS);

  expect(calculateLeqDb(statistics)).toBeLessThanOrEqual(63.7);
});

test.each([
  [[31, 33.4, 88], 43],
  [[5, 6, 7], 30],
  [[95, 96, 97], 100],
])('the suggestion for %j is %d dB', (levelsDb, expectedDb) => {
  expect(calculateSuggestion(levelsDb).thresholdDb).toBe(expectedDb);
});
