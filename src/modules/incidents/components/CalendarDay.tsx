import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import {MIN_TOUCH_SIZE} from '@styles/metrics';

const MAX_FONT_SCALE = 1.4;

/** The props that react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  marking?: {
    selected?: boolean;
    marked?: boolean;
    disabled?: boolean;
    today?: boolean;
  };
  onPress?: (date?: DateData) => void;
}

/** Replaces the library's day, which is 32 pt and has English-only labels. */
export function CalendarDay({date, marking = {}, onPress}: CalendarDayProps) {
  const {t} = useTranslation();
  const {background, foreground} = useAppTheme();
  const {formatDate} = useFormatters();
  if (date === undefined) {
    return null;
  }

  const {selected, marked, disabled, today} = marking;
  const labelParts = [
    formatDate(date.dateString),
    today && t('timeline.calendar.today'),
    marked && t('timeline.calendar.hasIncidents'),
  ];
  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        today && {backgroundColor: background.tonal},
        selected && {backgroundColor: background.brand},
        disabled && styles.disabled,
      ]}>
      <AppText
        variant={marked ? 'label' : 'body'}
        tone={selected ? 'onBrand' : 'primary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.number}>
        {date.day}
      </AppText>
      {marked && (
        <View
          style={[
            styles.dot,
            {backgroundColor: selected ? foreground.onBrand : foreground.brand},
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  disabled: {opacity: 0.38},
  number: {lineHeight: 20},
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: 2.5,
  },
});
