import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getDayInTimeZone, toIsoDate } from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import { getZonedTimestampMs } from '~/domain/reminders';
import type { DatePicker, DatePickerProps } from '~/services/interaction/datePicker';

type AndroidOptions = Parameters<typeof DateTimePickerAndroid.open>[0];
type SharedOptions = Pick<
  ComponentProps<typeof DateTimePicker>,
  'value' | 'minimumDate' | 'maximumDate' | 'timeZoneName' | 'onValueChange'
>;

// The native pickers exchange instants. Each is converted in a named time zone, because Hermes
// caches the local offset of `Date` and keeps it after the phone changes zone.
function getDateOptions({ value, locale: { timeZone }, onChange }: DatePickerProps): SharedOptions {
  const toNoon = (isoDate: string): Date =>
    new Date(getZonedTimestampMs(isoDate, '12:00', timeZone));
  return {
    timeZoneName: timeZone,
    value: toNoon(value),
    minimumDate: toNoon(toIsoDate(MIN_DAY)),
    maximumDate: toNoon(toIsoDate(MAX_DAY)),
    onValueChange: (_event, date) =>
      onChange(toIsoDate(getDayInTimeZone(date.getTime(), timeZone))),
  };
}

/** UTC has no clock changes, so every time of day exists in it. */
function getTimeOptions({ value, onChange }: DatePickerProps): SharedOptions {
  return {
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };
}

function getSharedOptions(props: DatePickerProps): SharedOptions {
  return props.mode === 'date' ? getDateOptions(props) : getTimeOptions(props);
}

// Without a `locale`, the picker takes its first weekday and clock from the phone's settings.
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
      onError: onDismiss,
    })
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
