import {createIncidentMeter} from '@modules/monitoring/services/createIncidentMeter';

function measureLevels(levelsDb) {
  const meter = createIncidentMeter(0);
  levelsDb.forEach((levelDb, index) =>
    meter.addLevel({
      levelDb,
      startMs: index * 100,
      endMs: (index + 1) * 100,
      isDigitalSilence: levelDb === 0,
    }),
  );
  return meter.getMeasurement();
}

test('levelSamples holds the maximum of each 250 ms', () => {
  expect(
    measureLevels([70, 40, 40, 41, 42, 40, 65, 40, 40, 60]).levelSamples,
  ).toEqual([70, 42, 65, 60]);
});

test('a 10-minute incident has 2,400 values', () => {
  expect(measureLevels(Array(6000).fill(60)).levelSamples).toHaveLength(2400);
});

test('the curve of a 30-minute incident covers it to the end within 2,400 values', () => {
  const {levelSamples} = measureLevels([80, ...Array(17_998).fill(60), 90]);

  expect([levelSamples.length, levelSamples[0], levelSamples.at(-1)]).toEqual([
    1800, 80, 90,
  ]);
});

test('digital silence does not lower Leq', () => {
  expect(measureLevels([70, 0, 0, 0, 70]).leqDb).toBeCloseTo(70);
});
