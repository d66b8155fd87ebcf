import type { DeviceLocale } from '~/services/locale/deviceLocale';

export const BRITISH_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  decimalSeparator: '.',
  groupSeparator: ',',
  firstWeekday: 1,
  uses24HourClock: true,
  timeZone: 'Europe/London',
};

export const NORWEGIAN_LOCALE: DeviceLocale = {
  ...BRITISH_LOCALE,
  languageTag: 'nb-NO',
  countryCode: 'NO',
  decimalSeparator: ',',
  groupSeparator: '\u00a0',
  timeZone: 'Europe/Oslo',
};

export const AMERICAN_LOCALE: DeviceLocale = {
  ...BRITISH_LOCALE,
  languageTag: 'en-US',
  countryCode: 'US',
  firstWeekday: 0,
  uses24HourClock: false,
  timeZone: 'America/Chicago',
};
