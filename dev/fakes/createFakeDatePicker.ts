import {useEffect} from 'react';
import {toLocalDate} from '@helpers/localDate';
import type {DatePicker, DatePickerProps} from '@nativeModules/DatePicker';
import type {DeviceInfo} from '@nativeModules/DeviceInfo';

interface FakeDatePicker extends DatePicker {
  /** The props of the mounted picker, or null. */
  getProps(): DatePickerProps | null;
  /** Throws for a day outside minimumDate and maximumDate. */
  select(date: Date): void;
  dismiss(): void;
}

/** The component renders nothing. */
export function createFakeDatePicker(
  platform: DeviceInfo['platform'],
): FakeDatePicker {
  let mountedProps: DatePickerProps | null = null;

  function Component(props: DatePickerProps) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }

  function getMountedProps(): DatePickerProps {
    if (!mountedProps) {
      throw new Error('No date picker is mounted');
    }
    return mountedProps;
  }

  return {
    presentation: platform === 'ios' ? 'inline' : 'dialog',
    Component,
    getProps: () => mountedProps,
    select(date) {
      const {minimumDate, maximumDate, onSelect} = getMountedProps();
      const day = toLocalDate(date);
      const firstDay = toLocalDate(minimumDate ?? date);
      const lastDay = toLocalDate(maximumDate ?? date);
      if (day < firstDay || day > lastDay) {
        throw new RangeError(
          `date (${day}) must be within ${firstDay} and ${lastDay}`,
        );
      }
      onSelect(date);
    },
    dismiss: () => getMountedProps().onDismiss(),
  };
}
