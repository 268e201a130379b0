import {screen} from '@testing-library/react-native';
import type {LevelPoint} from '@components/LevelChart/buildLevelPaths';
import {LevelChart} from '@components/LevelChart/LevelChart';
import {renderComponent} from '../../../test/renderComponent';

function renderChart(points: LevelPoint[]) {
  renderComponent(
    <LevelChart
      points={points}
      startMs={0}
      endMs={1000}
      thresholdDb={55}
      xLabels={['Start', 'End']}
      accessibilityLabel="Sound level"
      placeholder="No levels yet"
    />,
  );
}

test('shows the placeholder while there are no points', () => {
  renderChart([]);

  expect(screen.getByText('No levels yet')).toBeOnTheScreen();
});

test('hides the placeholder when there is a point', () => {
  renderChart([{timeMs: 0, levelDb: 40}]);

  expect(screen.queryByText('No levels yet')).toBeNull();
});
