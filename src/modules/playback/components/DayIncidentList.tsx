import {useCallback} from 'react';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import {ErrorState} from '@components/ErrorState';
import {LoadingState} from '@components/LoadingState';
import type {LocalDate} from '@helpers/localDate';
import {useGetDayIncidentsQuery} from '@modules/incidents/hooks/useGetDayIncidentsQuery';
import {useGetTagsQuery} from '@modules/incidents/hooks/useGetTagsQuery';
import type {Incident} from '@modules/incidents/types/Incident';
import {DaySummaryCard} from '@modules/monitoring/components/DaySummaryCard';
import {EmptyDay} from '@modules/monitoring/components/EmptyDay';
import {CARD_GAP, SCREEN_PADDING} from '@styles/metrics';
import {PlayableIncidentRow} from './PlayableIncidentRow';

/** The rendered range, in viewport heights. */
const WINDOW_SIZE = 7;

interface DayIncidentListProps {
  date: LocalDate;
  isVisible: boolean;
  onOpenIncident: (incidentId: string) => void;
  onOpenMonitor: () => void;
}

export function DayIncidentList({
  date,
  isVisible,
  onOpenIncident,
  onOpenMonitor,
}: DayIncidentListProps) {
  const {data: incidents, isError, refetch} = useGetDayIncidentsQuery(date);
  const {data: tags} = useGetTagsQuery();
  const renderRow = useCallback<ListRenderItem<Incident>>(
    ({item}) => (
      <PlayableIncidentRow
        incident={item}
        tags={tags}
        onPress={onOpenIncident}
      />
    ),
    [onOpenIncident, tags],
  );

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (incidents === undefined) {
    return <LoadingState />;
  }
  return (
    <FlatList
      data={incidents}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        incidents.length > 0 ? (
          <DaySummaryCard
            date={date}
            incidents={incidents}
            isVisible={isVisible}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyDay
          date={date}
          isVisible={isVisible}
          onOpenMonitor={onOpenMonitor}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: CARD_GAP,
  },
});
