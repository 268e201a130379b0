import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SystemDatePicker} from '@nativeModules/adapters/SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATES = {
  value: new Date(2027, 0, 11),
  minimumDate: new Date(2027, 0, 1),
  maximumDate: new Date(2027, 0, 31),
};

function createPicker({onSelect = jest.fn(), onDismiss = jest.fn()} = {}) {
  return (
    <SystemDatePicker
      {...DATES}
      languageTag="ko"
      accentColor="#5921F2"
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}

function getLibraryProps() {
  return DateTimePicker.mock.lastCall[0];
}

test('passes the dates, the language and the accent colour', () => {
  render(createPicker());

  expect(getLibraryProps()).toMatchObject({
    ...DATES,
    mode: 'date',
    locale: 'ko',
    accentColor: '#5921F2',
  });
});

test.each([
  ['ios', 'inline'],
  ['android', 'default'],
])('display on %s is %s', (platform, expectedDisplay) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(createPicker());

  expect(getLibraryProps().display).toBe(expectedDisplay);
});

test('reports the selected date to the latest onSelect', () => {
  const onSelect = jest.fn();
  render(createPicker()).rerender(createPicker({onSelect}));

  getLibraryProps().onValueChange({}, DATES.maximumDate);

  expect(onSelect).toHaveBeenCalledWith(DATES.maximumDate);
});

test('reports a dismissal', () => {
  const onDismiss = jest.fn();
  render(createPicker({onDismiss}));

  getLibraryProps().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("keeps the library's callbacks identical across renders", () => {
  const {rerender} = render(createPicker());
  const {onValueChange, onDismiss} = getLibraryProps();

  rerender(createPicker());

  expect(getLibraryProps()).toMatchObject({onValueChange, onDismiss});
});
