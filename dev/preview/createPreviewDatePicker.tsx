import {Modal, Pressable, StyleSheet, useColorScheme, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {getStartOfLocalDate, toLocalDate} from '@helpers/localDate';
import type {DatePicker, DatePickerProps} from '@nativeModules/DatePicker';

const COLORS = {
  light: {background: '#FFFFFF', text: '#111111', disabledText: '#B5B3BA'},
  dark: {background: '#17161A', text: '#FFFFFF', disabledText: '#595959'},
};

/** A day has the test id `date-picker.day_YYYY-MM-DD`. */
function InlinePicker(props: DatePickerProps) {
  const {value, minimumDate, maximumDate, accentColor, onSelect} = props;
  const colors = COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Calendar
      testID="date-picker"
      initialDate={toLocalDate(value)}
      minDate={minimumDate && toLocalDate(minimumDate)}
      maxDate={maximumDate && toLocalDate(maximumDate)}
      markedDates={{[toLocalDate(value)]: {selected: true}}}
      onDayPress={day => onSelect(getStartOfLocalDate(day.dateString))}
      theme={{
        arrowColor: accentColor,
        calendarBackground: colors.background,
        dayTextColor: colors.text,
        monthTextColor: colors.text,
        selectedDayBackgroundColor: accentColor,
        selectedDayTextColor: colors.background,
        textDisabledColor: colors.disabledText,
        todayTextColor: colors.text,
      }}
    />
  );
}

function DialogPicker(props: DatePickerProps) {
  return (
    <Modal transparent onRequestClose={props.onDismiss}>
      <Pressable
        testID="date-picker-backdrop"
        onPress={props.onDismiss}
        style={styles.backdrop}
      />
      <View style={styles.dialog}>
        <InlinePicker {...props} />
      </View>
    </Modal>
  );
}

/** Stands in for the system's picker, which a browser does not have. */
export function createPreviewDatePicker(
  presentation: DatePicker['presentation'],
): DatePicker {
  const Component = presentation === 'dialog' ? DialogPicker : InlinePicker;
  return {presentation, Component};
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: '#00000080'},
  dialog: {
    marginVertical: 'auto',
    marginHorizontal: 20,
    borderRadius: 28,
    overflow: 'hidden',
  },
});
