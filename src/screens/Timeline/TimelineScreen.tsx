import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {Screen} from '@components/Screen';
import {TabHeader} from '@components/TabHeader';
import {useToday} from '@hooks/useToday';
import {DateBar} from '@modules/incidents/components/DateBar';
import {useGetTimeZoneQuery} from '@modules/incidents/hooks/useGetTimeZoneQuery';
import {DayIncidentList} from '@modules/playback/components/DayIncidentList';
import {ListeningPausedNotice} from '@modules/playback/components/ListeningPausedNotice';
import {useIsListeningPaused} from '@modules/playback/hooks/useIsListeningPaused';
import {useStopPlaybackOnLeave} from '@modules/playback/hooks/useStopPlaybackOnLeave';
import type {TabScreenProps} from '@navigation/routes';

export function TimelineScreen({
  navigation,
  route,
}: TabScreenProps<'Timeline'>) {
  const {t} = useTranslation();
  const today = useToday();
  const {data: timeZone} = useGetTimeZoneQuery();
  const isFocused = useIsFocused();
  const isListeningPaused = useIsListeningPaused(isFocused);
  const requestedDate = route.params?.date;
  const date = requestedDate && requestedDate < today ? requestedDate : today;
  useStopPlaybackOnLeave(isFocused, date);

  // Without the param, the screen advances to the new day at midnight.
  useEffect(() => {
    if (requestedDate && requestedDate >= today) {
      navigation.setParams({date: undefined});
    }
  }, [navigation, requestedDate, today]);

  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', {incidentId}),
    [navigation],
  );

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
      bottomBar={isListeningPaused && <ListeningPausedNotice />}>
      <DateBar
        date={date}
        today={today}
        onChange={selectedDate => navigation.setParams({date: selectedDate})}
      />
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
