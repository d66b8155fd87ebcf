import type { ComponentType } from 'react';

import type { DeviceLocale } from '~/services/locale/deviceLocale';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `hh:mm` in time mode. */
  value: string;
  label: string;
  locale: DeviceLocale;
  accentColor: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** A `dialog` picker opens when mounted and reports once. An `inline` one reports each change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
