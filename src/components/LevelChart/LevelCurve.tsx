import {memo, useId} from 'react';
import {Path, Svg} from 'react-native-svg';
import {
  buildLevelPaths,
  type LevelPlot,
  type LevelSeries,
} from './buildLevelPaths';
import {calculateLevelY} from './levelAxis';
import {LevelGradients} from './LevelGradients';
import {ThresholdLine} from './ThresholdLine';

interface LevelCurveProps extends LevelSeries, LevelPlot {
  thresholdDb: number;
}

export const LevelCurve = memo(function LevelCurveView({
  thresholdDb,
  width,
  height,
  minDb,
  maxDb,
  ...series
}: LevelCurveProps) {
  const lineId = useId();
  const areaId = useId();
  const plot = {width, height, minDb, maxDb};
  const {linePath, areaPath} = buildLevelPaths(series, plot);
  const thresholdY = calculateLevelY(thresholdDb, plot, height);

  return (
    <Svg width={width} height={height}>
      <LevelGradients
        lineId={lineId}
        areaId={areaId}
        height={height}
        thresholdY={thresholdY}
      />
      <Path d={areaPath} fill={`url(#${areaId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={`url(#${lineId})`}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <ThresholdLine width={width} y={thresholdY} />
    </Svg>
  );
});
