import {buildLevelPaths} from '@components/LevelChart/buildLevelPaths';

const PLOT = {width: 100, height: 100, minDb: 0, maxDb: 100};
const RANGE = {startMs: 0, endMs: 1000};

function createPoints(...pairs: [timeMs: number, levelDb: number][]) {
  return pairs.map(([timeMs, levelDb]) => ({timeMs, levelDb}));
}

test('positions each point by its time and level', () => {
  const points = createPoints([500, 30], [600, 70], [1000, 40]);

  const {linePath} = buildLevelPaths({...RANGE, points}, PLOT);

  expect(linePath).toBe('M50 70L50 70 60 30 100 60');
});

test('closes the area along the bottom edge', () => {
  const points = createPoints([500, 30], [600, 70]);

  const {areaPath} = buildLevelPaths({...RANGE, points}, PLOT);

  expect(areaPath).toBe('M50 70L50 70 60 30V100H50Z');
});

test('breaks the curve at an interval longer than maxGapMs', () => {
  const points = createPoints([0, 30], [100, 30], [900, 40], [1000, 40]);

  const {linePath} = buildLevelPaths({...RANGE, points, maxGapMs: 500}, PLOT);

  expect(linePath).toBe('M0 70L0 70 10 70M90 60L90 60 100 60');
});

test('omits points outside the time range', () => {
  const points = createPoints([-100, 90], [500, 30], [1100, 90]);

  const {linePath} = buildLevelPaths({...RANGE, points}, PLOT);

  expect(linePath).toBe('M50 70L50 70');
});

test('keeps a one-sample peak among 2,400 points', () => {
  const points = Array.from({length: 2400}, (_, index) => ({
    timeMs: index,
    levelDb: index === 1201 ? 95 : 30,
  }));

  const {linePath} = buildLevelPaths({points, startMs: 0, endMs: 2400}, PLOT);

  expect(linePath).toContain(' 49.5 70 50 5 50.5 70 ');
});

test('returns empty paths for no points', () => {
  expect(buildLevelPaths({...RANGE, points: []}, PLOT)).toEqual({
    linePath: '',
    areaPath: '',
  });
});
