import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import type {LocalDate} from '@helpers/localDate';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import type {Incident} from '@modules/incidents/types/Incident';
import {buildDayChart} from '../helpers/buildDayChart';
import {sumIntervalsMs} from '../helpers/sumIntervalsMs';
import type {TimeInterval} from '../types/TimeInterval';
import {DayPlot} from './DayPlot';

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
  const {background} = useAppTheme();
  const {formatDuration, formatTime} = useFormatters();
  const layout = buildDayChart(date, incidents, monitoredIntervals ?? []);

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
      <DayPlot {...layout} />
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

const styles = StyleSheet.create({
  chart: {gap: 5},
  legend: {flexDirection: 'row', alignItems: 'center', gap: 8},
  hidden: {opacity: 0},
  swatch: {width: 14, height: 6, borderRadius: 3},
  legendText: {flex: 1},
});
