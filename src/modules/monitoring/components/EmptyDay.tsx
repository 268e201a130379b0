import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/Button';
import {Card} from '@components/Card';
import {EmptyState} from '@components/EmptyState';
import {ErrorState} from '@components/ErrorState';
import type {LocalDate} from '@helpers/localDate';
import {useToday} from '@hooks/useToday';
import {useGetDayMonitoredIntervalsQuery} from '../hooks/useGetDayMonitoredIntervalsQuery';
import {DayChart} from './DayChart';

interface EmptyDayProps {
  date: LocalDate;
  isVisible: boolean;
  onOpenMonitor: () => void;
}

/** Distinguishes a quiet day from a day without monitoring. */
export function EmptyDay({date, isVisible, onOpenMonitor}: EmptyDayProps) {
  const {t} = useTranslation();
  const isToday = useToday() === date;
  const {
    data: monitoredIntervals,
    isError,
    refetch,
  } = useGetDayMonitoredIntervalsQuery(date, isVisible);

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (monitoredIntervals === undefined) {
    return null;
  }
  if (monitoredIntervals.length === 0) {
    return (
      <EmptyState
        icon="microphone-off"
        title={t('timeline.empty.title')}
        description={
          isToday
            ? t('timeline.empty.notMonitoredToday')
            : t('timeline.empty.notMonitored')
        }
        action={
          isToday && (
            <Button
              label={t('timeline.empty.openMonitor')}
              variant="tonal"
              size="small"
              onPress={onOpenMonitor}
            />
          )
        }
      />
    );
  }
  return (
    <View style={styles.container}>
      <Card>
        <DayChart
          date={date}
          incidents={[]}
          monitoredIntervals={monitoredIntervals}
        />
      </Card>
      <EmptyState
        icon="weather-night"
        title={t('timeline.empty.title')}
        description={
          isToday
            ? t('timeline.empty.monitoredToday')
            : t('timeline.empty.monitored')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
});
