import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {AppText} from '@components/AppText';
import type {LocalDate} from '@helpers/localDate';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import type {Incident} from '@modules/incidents/types/Incident';
import {buildDayChart, DAY_COLUMN_COUNT} from '../helpers/buildDayChart';
import {sumIntervalsMs} from '../helpers/sumIntervalsMs';
import type {TimeInterval} from '../types/TimeInterval';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 46;
const BAR_WIDTH_RATIO = 0.8 / DAY_COLUMN_COUNT;
const TICK_LABEL_WIDTH = 32;

interface DayChartProps {
  date: LocalDate;
  /** Newest first. */
  incidents: readonly Incident[];
  /** Undefined while they are loading, which leaves the legend blank. */
  monitoredIntervals: readonly TimeInterval[] | undefined;
}

/** The incidents of one day, over a track that shows when the app was listening. */
export function DayChart({date, incidents, monitoredIntervals}: DayChartProps) {
  const {t} = useTranslation();
  const {background, foreground} = useAppTheme();
  const {formatDuration, formatTime} = useFormatters();
  const {bars, monitoredSpans, ticks} = buildDayChart(
    date,
    incidents,
    monitoredIntervals ?? [],
  );

  const monitoredMs = sumIntervalsMs(monitoredIntervals ?? []);
  const legend =
    monitoredMs > 0
      ? t('timeline.chart.monitored', {duration: formatDuration(monitoredMs)})
      : t('timeline.chart.notMonitored');
  const firstIncident = incidents.at(-1);
  const lastIncident = incidents.at(0);
  const labelParts = [
    t('timeline.chart.label'),
    legend,
    firstIncident &&
      lastIncident &&
      t('timeline.chart.incidentSpan', {
        first: formatTime(firstIncident.startedAt),
        last: formatTime(lastIncident.startedAt),
      }),
  ];

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={labelParts.filter(Boolean).join('. ')}
      style={styles.chart}>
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
      <View style={[styles.legend, !monitoredIntervals && styles.hidden]}>
        <View
          style={[
            styles.swatch,
            {
              backgroundColor:
                monitoredMs > 0 ? background.brand : background.neutral,
            },
          ]}
        />
        <AppText variant="caption" tone="secondary" style={styles.legendText}>
          {legend}
        </AppText>
      </View>
    </View>
  );
}

function toPercentage(ratio: number): DimensionValue {
  return `${ratio * 100}%`;
}

const styles = StyleSheet.create({
  chart: {gap: 5},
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
  legend: {flexDirection: 'row', alignItems: 'center', gap: 8},
  hidden: {opacity: 0},
  swatch: {width: 14, height: 6, borderRadius: 3},
  legendText: {flex: 1},
});
