import fc from 'fast-check';
import {
  createLevelAxis,
  listTickLevels,
} from '@components/LevelChart/levelAxis';

test('spans 20 to 90 dB for ordinary levels', () => {
  expect(createLevelAxis([{levelDb: 35}], 55)).toEqual({minDb: 20, maxDb: 90});
});

test('includes every level and the threshold', () => {
  const levelArbitrary = fc.double({min: 0, max: 130, noNaN: true});

  fc.assert(
    fc.property(
      fc.array(levelArbitrary),
      fc.integer({min: 30, max: 100}),
      (levelsDb, thresholdDb) => {
        const {minDb, maxDb} = createLevelAxis(
          levelsDb.map(levelDb => ({levelDb})),
          thresholdDb,
        );

        expect(minDb).toBeLessThanOrEqual(Math.min(thresholdDb, ...levelsDb));
        expect(maxDb).toBeGreaterThan(Math.max(thresholdDb, ...levelsDb));
      },
    ),
  );
});

test('has a tick every 20 dB', () => {
  expect(listTickLevels({minDb: 20, maxDb: 90}, 124)).toEqual([20, 40, 60, 80]);
});

test('skips every other tick when the labels would crowd', () => {
  expect(listTickLevels({minDb: 0, maxDb: 140}, 124)).toEqual([0, 40, 80, 120]);
});
