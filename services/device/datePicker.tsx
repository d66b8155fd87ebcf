import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toIsoDate } from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import type { DatePicker, DatePickerProps } from '~/services/interaction/datePicker';

type AndroidOptions = Parameters<typeof DateTimePickerAndroid.open>[0];
type SharedOptions = Pick<
  ComponentProps<typeof DateTimePicker>,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

// The native pickers take instants in the phone's time zone. A date is passed as local noon and a
// time on a date without clock changes, so that neither can shift.
const toLocalNoon = (isoDate: string): Date => parseISO(`${isoDate}T12:00`);

function getSharedOptions({ mode, value, onChange }: DatePickerProps): SharedOptions {
  if (mode === 'time') {
    return {
      value: parseISO(`2020-01-15T${value}`),
      onValueChange: (_event, date) => onChange(format(date, 'HH:mm')),
    };
  }
  return {
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(toIsoDate(MIN_DAY)),
    maximumDate: toLocalNoon(toIsoDate(MAX_DAY)),
    onValueChange: (_event, date) => onChange(format(date, 'yyyy-MM-dd')),
  };
}

function IosPicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getSharedOptions(props)}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
    />
  );
}

// The library's component reopens the dialog at the initial value whenever a prop changes, so its
// documentation recommends the imperative API on Android.
function AndroidPicker(props: DatePickerProps): null {
  const { mode, locale, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedOptions(props),
      mode,
      is24Hour: locale.uses24HourClock,
      firstDayOfWeek: locale.firstWeekday as AndroidOptions['firstDayOfWeek'],
      onDismiss,
    })
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
