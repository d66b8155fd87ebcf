import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '~/services/locale/deviceLocale';

/** expo-localization numbers weekdays from 1 for Sunday. */
const EXPO_MONDAY = 2;

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    countryCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? '',
    firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
    timeZone: calendar.timeZone ?? 'UTC',
  };
}
