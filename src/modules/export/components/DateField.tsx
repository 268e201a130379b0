import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import type {LocalDate} from '@helpers/localDate';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import {CONTROL_RADIUS} from '@styles/metrics';
import {DatePrompt} from './DatePrompt';

/** Fits the longest date in the large type, at a font scale of 1. */
const FIELD_WIDTH = 150;
const MIN_WINDOW_WIDTH_FOR_LARGE_VALUE = 375;

interface DateFieldProps {
  label: string;
  pickerTitle: string;
  date: LocalDate;
  maximumDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  label,
  pickerTitle,
  date,
  maximumDate,
  onChange,
}: DateFieldProps) {
  const {border} = useAppTheme();
  const {formatDate} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCompact = width < MIN_WINDOW_WIDTH_FOR_LARGE_VALUE;
  // Two fields stack when their flexBasis does not fit in one row.
  const flexBasis = isCompact ? 'auto' : FIELD_WIDTH * fontScale;

  return (
    <View style={[styles.column, {flexBasis}]}>
      <Touchable
        accessibilityLabel={`${label}, ${formatDate(date)}`}
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.field,
          isCompact && styles.compactField,
          {borderColor: border.divider},
        ]}>
        <View style={styles.labelRow}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <Icon name="calendar-outline" size={18} tone="secondary" />
        </View>
        <AppText variant={isCompact ? 'labelSmall' : 'label'}>
          {formatDate(date)}
        </AppText>
      </Touchable>
      <DatePrompt
        isVisible={isPickerOpen}
        title={pickerTitle}
        initialDate={date}
        maximumDate={maximumDate}
        onConfirm={selectedDate => {
          setIsPickerOpen(false);
          onChange(selectedDate);
        }}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1},
  field: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  compactField: {paddingHorizontal: 8},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
