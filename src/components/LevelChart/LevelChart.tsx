import {useMemo, useState, type ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {clamp} from '@helpers/clamp';
import {useAppTheme} from '@hooks/useAppTheme';
import {MAX_AXIS_FONT_SCALE} from '@styles/typography';
import {AppText} from '../AppText';
import {AxisLabels} from '../AxisLabels';
import type {LevelSeries} from './buildLevelPaths';
import {calculateLevelY, createLevelAxis} from './levelAxis';
import {LevelCurve} from './LevelCurve';
import {LevelGrid} from './LevelGrid';

const Y_LABEL_WIDTH = 28;
const MIN_PLOT_HEIGHT = 124;
const PLACEHOLDER_BOX_HEIGHT = 48;
// Midway between two grid lines. The placeholder uses the one clear of the threshold.
const LOW_PLACEHOLDER_LEVEL_DB = 30;
const HIGH_PLACEHOLDER_LEVEL_DB = 70;
const MIN_THRESHOLD_FOR_LOW_PLACEHOLDER_DB = 45;

interface LevelChartProps extends LevelSeries {
  thresholdDb: number;
  xLabels: readonly string[];
  accessibilityLabel: string;
  /** Shown while `points` is empty. */
  placeholder?: string;
  /** Drawn over the plot, whose left edge is `startMs` and right edge `endMs`. */
  children?: ReactNode;
}

/** A sound level curve that grows to the free height of its parent. */
export function LevelChart({
  thresholdDb,
  xLabels,
  accessibilityLabel,
  placeholder,
  children,
  ...series
}: LevelChartProps) {
  const {background} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const [{width, height}, setPlotSize] = useState({width: 0, height: 0});
  const {points} = series;
  const axis = useMemo(
    () => createLevelAxis(points, thresholdDb),
    [points, thresholdDb],
  );

  const labelWidth = Y_LABEL_WIDTH * clamp(fontScale, 1, MAX_AXIS_FONT_SCALE);
  const isMeasured = width > 0 && height > 0;
  const placeholderLevelDb =
    thresholdDb >= MIN_THRESHOLD_FOR_LOW_PLACEHOLDER_DB
      ? LOW_PLACEHOLDER_LEVEL_DB
      : HIGH_PLACEHOLDER_LEVEL_DB;
  const placeholderTop =
    calculateLevelY(placeholderLevelDb, axis, height) -
    PLACEHOLDER_BOX_HEIGHT / 2;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    setPlotSize({width: layout.width, height: layout.height});
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={styles.chart}>
      <View style={styles.body}>
        {isMeasured && (
          <LevelGrid {...axis} height={height} labelWidth={labelWidth} />
        )}
        <View onLayout={handleLayout} style={[styles.plot, {left: labelWidth}]}>
          {isMeasured && (
            <LevelCurve
              {...series}
              {...axis}
              thresholdDb={thresholdDb}
              width={width}
              height={height}
            />
          )}
          {placeholder !== undefined && points.length === 0 && (
            <View style={[styles.placeholderBox, {top: placeholderTop}]}>
              <AppText
                variant="caption"
                tone="secondary"
                isCentered
                maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
                style={{backgroundColor: background.card}}>
                {placeholder}
              </AppText>
            </View>
          )}
          <View style={StyleSheet.absoluteFill}>{children}</View>
        </View>
      </View>
      <View style={{paddingLeft: labelWidth}}>
        <AxisLabels labels={xLabels} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexGrow: 1, gap: 7},
  body: {flexGrow: 1, minHeight: MIN_PLOT_HEIGHT},
  plot: {position: 'absolute', top: 0, right: 0, bottom: 0},
  placeholderBox: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLACEHOLDER_BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
