import {useIsFocused} from '@react-navigation/native';
import {Fragment, useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {ErrorState} from '@components/ErrorState';
import {Screen} from '@components/Screen';
import {StackHeader} from '@components/StackHeader';
import {useFormatters} from '@hooks/useFormatters';
import {useToday} from '@hooks/useToday';
import {IncidentFigures} from '@modules/incidents/components/IncidentFigures';
import {IncidentNotFound} from '@modules/incidents/components/IncidentNotFound';
import {NoteEditor} from '@modules/incidents/components/NoteEditor';
import {TagGrid} from '@modules/incidents/components/TagGrid';
import {useDeleteIncidentMutation} from '@modules/incidents/hooks/useDeleteIncidentMutation';
import {useGetIncidentQuery} from '@modules/incidents/hooks/useGetIncidentQuery';
import {useGetTimeZoneQuery} from '@modules/incidents/hooks/useGetTimeZoneQuery';
import {DeleteIncidentButton} from '@modules/playback/components/DeleteIncidentButton';
import {IncidentPlayerCard} from '@modules/playback/components/IncidentPlayerCard';
import {ListeningPausedNotice} from '@modules/playback/components/ListeningPausedNotice';
import {ShareClipButton} from '@modules/playback/components/ShareClipButton';
import {useIsListeningPaused} from '@modules/playback/hooks/useIsListeningPaused';
import {useStopPlaybackOnLeave} from '@modules/playback/hooks/useStopPlaybackOnLeave';
import type {RootStackScreenProps} from '@navigation/routes';

export function IncidentDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'IncidentDetail'>) {
  const {incidentId} = route.params;
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const today = useToday();
  const {data: timeZone} = useGetTimeZoneQuery();
  const isFocused = useIsFocused();
  const isListeningPaused = useIsListeningPaused(isFocused);
  const {data: incident, isError, refetch} = useGetIncidentQuery(incidentId);
  const deletion = useDeleteIncidentMutation(incidentId);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = useCallback(
    () => scrollViewRef.current?.scrollToEnd(),
    [],
  );
  useStopPlaybackOnLeave(isFocused, incidentId);

  if (!incident) {
    return (
      <Screen
        scrollViewRef={scrollViewRef}
        header={<StackHeader title={t('incident.title')} />}>
        {isError && <ErrorState onRetry={refetch} />}
        {incident === null && deletion.isIdle && (
          <IncidentNotFound onBack={() => navigation.goBack()} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <StackHeader
          title={formatDateTime(incident.startedAt, today)}
          actions={
            <>
              <ShareClipButton incident={incident} />
              <DeleteIncidentButton
                isPending={deletion.isPending}
                onConfirm={() =>
                  deletion.mutate(undefined, {
                    onSuccess: () => navigation.goBack(),
                  })
                }
              />
            </>
          }
        />
      }
      bottomBar={isListeningPaused && <ListeningPausedNotice />}>
      <Fragment key={timeZone}>
        <IncidentPlayerCard incident={incident} />
        <IncidentFigures incident={incident} />
      </Fragment>
      <TagGrid incident={incident} />
      <NoteEditor
        incident={incident}
        isScreenFocused={isFocused}
        onScrollIntoView={scrollToEnd}
      />
    </Screen>
  );
}
