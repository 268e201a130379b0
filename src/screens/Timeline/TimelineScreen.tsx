import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {Screen} from '@components/Screen';
import {TabHeader} from '@components/TabHeader';
import type {LocalDate} from '@helpers/localDate';
import {useToday} from '@hooks/useToday';
import {DateBar} from '@modules/incidents/components/DateBar';
import {useGetTimeZoneQuery} from '@modules/incidents/hooks/useGetTimeZoneQuery';
import {DayIncidentList} from '@modules/playback/components/DayIncidentList';
import {ListeningPausedNotice} from '@modules/playback/components/ListeningPausedNotice';
import {useIsListeningPaused} from '@modules/playback/hooks/useIsListeningPaused';
import {useStopPlaybackOnLeave} from '@modules/playback/hooks/useStopPlaybackOnLeave';
import type {TabScreenProps} from '@navigation/routes';

/** Without the `date` param, the screen follows the current date. */
export function TimelineScreen({
  navigation,
  route,
}: TabScreenProps<'Timeline'>) {
  const {t} = useTranslation();
  const today = useToday();
  const {data: timeZone} = useGetTimeZoneQuery();
  const isFocused = useIsFocused();
  const isListeningPaused = useIsListeningPaused(isFocused);
  const requestedDate = route.params?.date ?? today;
  const date = requestedDate < today ? requestedDate : today;
  useStopPlaybackOnLeave(isFocused, date);

  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', {incidentId}),
    [navigation],
  );

  function selectDate(selectedDate: LocalDate) {
    navigation.setParams({
      date: selectedDate === today ? undefined : selectedDate,
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common.screens.timeline')}
          trailing={
            <Button
              label={t('common.screens.export')}
              variant="tonal"
              size="small"
              icon="tray-arrow-up"
              onPress={() => navigation.navigate('Export')}
            />
          }
        />
      }
      footer={isListeningPaused && <ListeningPausedNotice />}>
      <DateBar date={date} today={today} onChange={selectDate} />
      <DayIncidentList
        key={`${date} ${timeZone}`}
        date={date}
        isVisible={isFocused}
        onOpenIncident={openIncident}
        onOpenMonitor={() => navigation.navigate('Monitor')}
      />
    </Screen>
  );
}
