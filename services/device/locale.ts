import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '~/services/locale/deviceLocale';
import { resolveTimeZone } from '~/services/timeZones';

/** expo-localization numbers weekdays from 1 for Sunday. */
const EXPO_MONDAY = 2;

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    // Android appends its regional preferences, as in `en-US-u-fw-mon`.
    languageTag: locale.languageTag.replace(/-u-.*/, ''),
    countryCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? '',
    firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
    // Android can report an offset such as `GMT+03:00`, on which its `Intl` throws.
    timeZone: resolveTimeZone(calendar.timeZone ?? 'UTC') ?? 'UTC',
  };
}
