import { getCalendars, getLocales } from 'expo-localization';

import { toDayNumber } from '~/domain/dates';
import { getDeviceLocale } from '~/services/device/locale';
import { createFormatter } from '~/services/locale/formatter';
import { removeTimeZones } from '~/tests/support/removeTimeZones';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setPhoneSettings({ languageTag = 'en-GB', firstWeekday = 2, timeZone = 'Europe/London' }) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ firstWeekday, timeZone }]);
}

it('numbers the first weekday from 0 for Sunday', () => {
  setPhoneSettings({ firstWeekday: 1 });

  expect(getDeviceLocale().firstWeekday).toBe(0);
});

it('removes regional preferences from the language tag', () => {
  setPhoneSettings({ languageTag: 'en-US-u-fw-mon-mu-celsius' });

  expect(getDeviceLocale().languageTag).toBe('en-US');
});

it('uses UTC when Intl rejects the time zone of the phone', () => {
  setPhoneSettings({ timeZone: 'GMT+03:00' });
  removeTimeZones('GMT+03:00');

  expect(getDeviceLocale().timeZone).toBe('UTC');
});

it('formats Gregorian dates in a language whose default calendar differs', () => {
  setPhoneSettings({ languageTag: 'th-TH' });

  const { formatMonthYear } = createFormatter(getDeviceLocale(), 2027);

  expect(formatMonthYear(toDayNumber('2027-03-10'))).toContain('2027');
});
