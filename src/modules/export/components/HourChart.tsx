import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {AxisLabels} from '@components/AxisLabels';
import {useAppTheme} from '@hooks/useAppTheme';
import {formatHour, isNightHour} from '../helpers/hours';

const PLOT_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const AXIS_LABELS = [0, 6, 12, 18, 24].map(formatHour);

interface HourChartProps {
  /** At least one count must be positive. */
  incidentCountByHour: number[];
}

/** Night hours are drawn in the full colour, and the others lighter. */
export function HourChart({incidentCountByHour}: HourChartProps) {
  const {t} = useTranslation();
  const {background, border} = useAppTheme();
  const maxCount = Math.max(...incidentCountByHour);
  const peakHour = incidentCountByHour.indexOf(maxCount);

  function getBarStyle(count: number, hour: number) {
    if (count === 0) {
      return [styles.emptyBar, {backgroundColor: border.divider}];
    }
    const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * PLOT_HEIGHT);
    return [
      !isNightHour(hour) && styles.daytimeBar,
      {height, backgroundColor: background.brand},
    ];
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('export.preview.chartLabel', {
        count: maxCount,
        startTime: `${formatHour(peakHour)}:00`,
        endTime: `${formatHour(peakHour + 1)}:00`,
      })}
      style={styles.chart}>
      <AppText variant="caption" tone="secondary">
        {t('export.preview.chartTitle')}
      </AppText>
      <View style={styles.plot}>
        {incidentCountByHour.map((count, hour) => (
          <View key={hour} style={[styles.bar, getBarStyle(count, hour)]} />
        ))}
      </View>
      <AxisLabels labels={AXIS_LABELS} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 6},
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: PLOT_HEIGHT,
  },
  bar: {flex: 1, borderRadius: 3},
  daytimeBar: {opacity: 0.5},
  emptyBar: {height: 2},
});
