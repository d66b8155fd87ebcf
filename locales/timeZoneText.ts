import { t } from './index';

import type { Formatter } from '~/services/locale/formatter';

/** Returns the city in an IANA name: `America/Sao_Paulo` gives `Sao Paulo`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Formats an `hh:mm` time in `timeZone`, and names the zone when the phone is in another. */
export function formatZonedTime(time: string, timeZone: string, format: Formatter): string {
  const text = format.formatTime(time);
  return timeZone === format.locale.timeZone
    ? text
    : t('reminders.zonedTime', { time: text, city: getTimeZoneCity(timeZone) });
}
