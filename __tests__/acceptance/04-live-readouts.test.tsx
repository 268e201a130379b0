import {fireEvent, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {renderListeningApp} from '../../test/openScreens';
import {renderApp, runInAct} from '../../test/renderApp';

/** The curve is drawn only after its plot has been measured. */
function layOutChart() {
  const plot = screen
    .getByRole('img', {name: /last 60 seconds/})
    .find(node => node.props.onLayout !== undefined);
  fireEvent(plot, 'layout', {nativeEvent: {layout: {width: 300, height: 200}}});
}

function getCurvePath(): string {
  return screen.UNSAFE_getAllByType(Path)[0].props.d;
}

function getFigureDb(label: RegExp): number {
  const {accessibilityLabel} = screen.getByLabelText(label).props;
  return Number(accessibilityLabel.split(', ')[1]);
}

test('the graph changes 10 times a second after 60 s', async () => {
  const app = await renderApp({
    async arrange({controller, emitQuiet}) {
      await controller.start();
      await emitQuiet(60_000);
    },
  });
  layOutChart();

  const curvePaths = new Set();
  for (let index = 0; index < 10; index += 1) {
    await runInAct(() => app.emitNoise(100, 40 + index));
    curvePaths.add(getCurvePath());
  }

  expect(curvePaths.size).toBe(10);
});

test('the displayed peak is never below the displayed Leq', async () => {
  const app = await renderListeningApp();

  for (let second = 0; second < 60; second += 1) {
    // The first level equals the quiet before it, where Leq equals the peak.
    await runInAct(() => app.emitNoise(1000, 35 + ((second * 7.35) % 40)));

    expect(getFigureDb(/^Peak,/)).toBeGreaterThanOrEqual(
      getFigureDb(/^Average \(Leq\),/),
    );
  }
});
