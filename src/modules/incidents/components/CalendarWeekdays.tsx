import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {MAX_AXIS_FONT_SCALE} from '@styles/typography';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

/** `firstDay` is the index of the first column's weekday; Sunday is 0. */
export function CalendarWeekdays({firstDay}: {firstDay: number}) {
  const {t} = useTranslation();
  const weekdays = [
    ...WEEKDAYS.slice(firstDay),
    ...WEEKDAYS.slice(0, firstDay),
  ];
  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          tone="secondary"
          isCentered
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={styles.weekday}>
          {t(`timeline.calendar.weekdays.${weekday}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: 6},
  weekday: {flex: 1},
});
