import type {ComponentType} from 'react';

export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. Android's dialog follows the system language instead. */
  languageTag: string;
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * 'dialog' (Android): mounting the component opens a system dialog.
   * 'inline' (iOS): it draws a calendar, which the caller puts in a sheet.
   */
  readonly presentation: 'dialog' | 'inline';
  readonly Component: ComponentType<DatePickerProps>;
}
