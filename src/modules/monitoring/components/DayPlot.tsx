import {StyleSheet, View, type DimensionValue} from 'react-native';
import {AppText} from '@components/AppText';
import {useAppTheme} from '@hooks/useAppTheme';
import {DAY_COLUMN_COUNT, type DayChartLayout} from '../helpers/buildDayChart';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 46;
const BAR_WIDTH_RATIO = 0.8 / DAY_COLUMN_COUNT;
const TICK_LABEL_WIDTH = 32;

/** Draws the incident bars, the track of monitored time and the hour axis. */
export function DayPlot({bars, monitoredSpans, ticks}: DayChartLayout) {
  const {background, foreground} = useAppTheme();
  return (
    <>
      {bars.length > 0 && (
        <View style={styles.plot}>
          {bars.map(({columnIndex, heightRatio, isSevere}) => (
            <View
              key={columnIndex}
              style={[
                styles.bar,
                {
                  left: toPercentage(columnIndex / DAY_COLUMN_COUNT),
                  height:
                    MIN_BAR_HEIGHT +
                    heightRatio * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                  backgroundColor: isSevere
                    ? foreground.error
                    : foreground.warning,
                },
              ]}
            />
          ))}
        </View>
      )}
      <View style={[styles.track, {backgroundColor: background.neutral}]}>
        {monitoredSpans.map(({leftRatio, widthRatio}) => (
          <View
            key={leftRatio}
            style={[
              styles.span,
              {
                left: toPercentage(leftRatio),
                width: toPercentage(widthRatio),
                backgroundColor: background.brand,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {ticks.map(({hour, leftRatio}, index) => (
          <AppText
            key={hour}
            variant="axis"
            tone="secondary"
            style={
              index > 0 &&
              index < ticks.length - 1 && [
                styles.innerTick,
                {left: toPercentage(leftRatio)},
              ]
            }>
            {String(hour).padStart(2, '0')}
          </AppText>
        ))}
      </View>
    </>
  );
}

function toPercentage(ratio: number): DimensionValue {
  return `${ratio * 100}%`;
}

const styles = StyleSheet.create({
  plot: {height: MAX_BAR_HEIGHT},
  bar: {
    position: 'absolute',
    bottom: 0,
    width: toPercentage(BAR_WIDTH_RATIO),
    borderRadius: 2,
  },
  track: {height: 6, borderRadius: 3, overflow: 'hidden'},
  span: {position: 'absolute', top: 0, bottom: 0, minWidth: 2},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
  innerTick: {
    position: 'absolute',
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
