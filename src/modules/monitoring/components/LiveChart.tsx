import {useTranslation} from 'react-i18next';
import {LevelChart} from '@components/LevelChart/LevelChart';
import {useFormatters} from '@hooks/useFormatters';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {selectChartSeries} from '../helpers/selectChartSeries';
import {useLiveReading} from '../hooks/useLiveReading';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';
import {MAX_LEVEL_GAP_MS} from '../services/createSessionMeter';

const EMPTY_SERIES = selectChartSeries([], 0);

export function LiveChart() {
  const {t} = useTranslation();
  const {formatDecibels} = useFormatters();
  const {thresholdDb} = useSettings();
  const isPaused = useMonitoringStatus().phase === 'paused';
  const reading = useLiveReading();
  // A frozen curve that ends at "Now" would pass for a live one.
  const series =
    reading && !isPaused
      ? selectChartSeries(reading.getRecentLevels(), reading.latestLevel.endMs)
      : EMPTY_SERIES;

  return (
    <LevelChart
      {...series}
      maxGapMs={MAX_LEVEL_GAP_MS}
      thresholdDb={thresholdDb}
      xLabels={[
        t('monitor.chart.start'),
        t('monitor.chart.middle'),
        t('monitor.chart.end'),
      ]}
      accessibilityLabel={t('monitor.chart.label', {
        threshold: formatDecibels(thresholdDb),
      })}
      placeholder={t(
        isPaused
          ? 'monitor.chart.pausedPlaceholder'
          : 'monitor.chart.placeholder',
      )}
    />
  );
}
