import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {IconButton} from '@components/IconButton';
import {listLocalDates, type LocalDate} from '@helpers/localDate';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import {MIN_TOUCH_SIZE} from '@styles/metrics';
import {getMonthRange} from '../helpers/getMonthRange';
import {useGetIncidentDatesQuery} from '../hooks/useGetIncidentDatesQuery';
import {CalendarDay} from './CalendarDay';
import {CalendarWeekdays} from './CalendarWeekdays';

const SUNDAY_INDEX = 0;
const MONDAY_INDEX = 1;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface IncidentCalendarProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function IncidentCalendar({
  selectedDate,
  today,
  onSelect,
}: IncidentCalendarProps) {
  const {t, i18n} = useTranslation();
  const {foreground} = useAppTheme();
  const {formatMonth} = useFormatters();
  const [month, setMonth] = useState(() => getMonthRange(selectedDate));
  const {data: incidentDates = []} = useGetIncidentDatesQuery(month);
  const monthTitle = formatMonth(month.from);
  useAnnouncement(monthTitle);

  const markedDates = Object.fromEntries(
    listLocalDates(month).map(date => [
      date,
      {
        selected: date === selectedDate,
        marked: incidentDates.includes(date),
        disabled: date > today,
        today: date === today,
      },
    ]),
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('timeline.calendar.previousMonth')}
          onPress={() => setMonth(getMonthRange(month.from, -1))}
        />
        <AppText role="heading" variant="label" isCentered style={styles.fill}>
          {monthTitle}
        </AppText>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('timeline.calendar.nextMonth')}
          isDisabled={month.to >= today}
          onPress={() => setMonth(getMonthRange(month.from, 1))}
        />
      </View>
      {/* Without the key, the library announces each new month in English. */}
      <Calendar
        key={month.from}
        current={month.from}
        firstDay={i18n.language === 'ko' ? SUNDAY_INDEX : MONDAY_INDEX}
        markedDates={markedDates}
        hideExtraDays
        disableMonthChange
        customHeader={CalendarWeekdays}
        dayComponent={CalendarDay}
        onDayPress={day => onSelect(day.dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      <View style={[styles.row, styles.footer]}>
        <View style={[styles.dot, {backgroundColor: foreground.brand}]} />
        <AppText variant="caption" tone="secondary" style={styles.fill}>
          {t('timeline.calendar.legend')}
        </AppText>
        <Button
          label={t('timeline.calendar.today')}
          variant="tonal"
          size="small"
          onPress={() => onSelect(today)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt columns need 308 pt of a 320 pt window.
  container: {marginHorizontal: -10},
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  // Room for the weekdays and six weeks keeps the arrows in place between months.
  calendar: {
    minHeight: 28 + 6 * MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: 0,
  },
  footer: {gap: 8, paddingLeft: 18, paddingRight: 10},
  dot: {width: 6, height: 6, borderRadius: 3},
});
