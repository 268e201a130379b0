import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../DatePicker';

export function SystemDatePicker({
  value,
  minimumDate,
  maximumDate,
  languageTag,
  accentColor,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  // Android opens the dialog again whenever a callback's identity changes,
  // which resets the date that the user is choosing.
  const callbacksRef = useRef({onSelect, onDismiss});
  useEffect(() => {
    callbacksRef.current = {onSelect, onDismiss};
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacksRef.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={languageTag}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
