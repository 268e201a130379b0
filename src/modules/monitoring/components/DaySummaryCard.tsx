import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '@components/Card';
import {Figure} from '@components/Figure';
import {FigureRow} from '@components/FigureRow';
import type {LocalDate} from '@helpers/localDate';
import {useFormatters} from '@hooks/useFormatters';
import {splitTotalDuration} from '@modules/incidents/helpers/splitTotalDuration';
import {summarizeIncidents} from '@modules/incidents/helpers/summarizeIncidents';
import type {Incident} from '@modules/incidents/types/Incident';
import {useGetDayMonitoredIntervalsQuery} from '../hooks/useGetDayMonitoredIntervalsQuery';
import {DayChart} from './DayChart';

interface DaySummaryCardProps {
  date: LocalDate;
  incidents: readonly Incident[];
  isVisible: boolean;
}

export function DaySummaryCard({
  date,
  incidents,
  isVisible,
}: DaySummaryCardProps) {
  const {t} = useTranslation();
  const {formatCount, formatLevel} = useFormatters();
  const {data: monitoredIntervals} = useGetDayMonitoredIntervalsQuery(
    date,
    isVisible,
  );
  const {incidentCount, peakDb, totalDurationMs} =
    summarizeIncidents(incidents);
  const {format, major, minor} = splitTotalDuration(totalDurationMs);

  return (
    <Card style={styles.card}>
      <FigureRow>
        <Figure
          label={t('timeline.summary.incidents')}
          value={formatCount(incidentCount)}
        />
        {peakDb !== null && (
          <Figure
            label={t('timeline.summary.highestPeak')}
            value={formatLevel(peakDb, 1)}
            unit={t('common.units.decibels')}
          />
        )}
        <Figure
          label={t('timeline.summary.noisyTime')}
          value={t(`timeline.summary.totals.${format}.value`, {major, minor})}
          unit={t(`timeline.summary.totals.${format}.unit`)}
        />
      </FigureRow>
      <DayChart
        date={date}
        incidents={incidents}
        monitoredIntervals={monitoredIntervals}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, marginBottom: 4},
});
