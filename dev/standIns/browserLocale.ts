import { getDeviceLocale } from '~/services/device/locale';
import type { DeviceLocale } from '~/services/locale/deviceLocale';

interface LocaleWithWeekInfo extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

/** In a browser, expo-localization reports neither the first weekday nor the hour cycle. */
export function getBrowserLocale(): DeviceLocale {
  const locale = getDeviceLocale();
  const intlLocale: LocaleWithWeekInfo = new Intl.Locale(locale.languageTag);
  const { hour12 } = new Intl.DateTimeFormat(locale.languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    ...locale,
    firstWeekday: (intlLocale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: !hour12,
  };
}
