import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {BottomSheet} from '@components/BottomSheet';
import {Card} from '@components/Card';
import {FontScaleLimit} from '@components/FontScaleLimit';
import {Icon} from '@components/Icon';
import {IconButton} from '@components/IconButton';
import {Touchable} from '@components/Touchable';
import {addDaysToLocalDate, type LocalDate} from '@helpers/localDate';
import {useFormatters} from '@hooks/useFormatters';
import {CARD_GAP, SCREEN_PADDING} from '@styles/metrics';
import {IncidentCalendar} from './IncidentCalendar';

interface DateBarProps {
  date: LocalDate;
  /** The latest date that can be selected. */
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateBar({date, today, onChange}: DateBarProps) {
  const {t} = useTranslation();
  const {formatDayHeading} = useFormatters();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const heading = formatDayHeading(date, today);

  function handleSelect(selectedDate: LocalDate) {
    setIsCalendarVisible(false);
    onChange(selectedDate);
  }

  return (
    <Card padding="none" style={styles.bar}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('timeline.previousDay')}
        onPress={() => onChange(addDaysToLocalDate(date, -1))}
      />
      <Touchable
        accessibilityLabel={t('timeline.openCalendar', {date: heading})}
        onPress={() => setIsCalendarVisible(true)}
        style={styles.date}>
        <Icon name="calendar-month-outline" size={20} />
        <FontScaleLimit>
          <AppText variant="label" isCentered style={styles.heading}>
            {heading}
          </AppText>
        </FontScaleLimit>
      </Touchable>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('timeline.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDaysToLocalDate(date, 1))}
      />
      <BottomSheet
        isVisible={isCalendarVisible}
        title={t('timeline.calendar.title')}
        onDismiss={() => setIsCalendarVisible(false)}>
        <IncidentCalendar
          selectedDate={date}
          today={today}
          onSelect={handleSelect}
        />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_PADDING,
    marginBottom: CARD_GAP,
    padding: 2,
  },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  heading: {flexShrink: 1},
});
