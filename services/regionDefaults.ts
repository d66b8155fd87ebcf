import { findCountry } from './holidays/countries';
import type { DeviceLocale } from './locale/deviceLocale';
import { findTimeZoneGroup, resolveTimeZone } from './timeZones';

import type { RegionValues } from '~/domain/profile/regionInput';

/** Returns '' (unanswered) where nationwide holidays are incomplete, else null (nationwide). */
export function getDefaultRegionCode(countryCode: string): RegionValues['regionCode'] {
  return findCountry(countryCode)?.needsRegion ? '' : null;
}

/** Prefills from the phone. A value that the app does not list is left unanswered. */
export function getDefaultRegion(locale: DeviceLocale): RegionValues {
  const zoneGroup = findTimeZoneGroup(locale.timeZone);
  const country =
    findCountry(locale.countryCode ?? '') ?? findCountry(zoneGroup?.countryCode ?? '');
  const countryCode = country?.code ?? '';
  return {
    countryCode,
    regionCode: getDefaultRegionCode(countryCode),
    timeZone: (zoneGroup && resolveTimeZone(locale.timeZone)) ?? '',
  };
}

/**
 * Returns the name to store when the user chooses `timeZone`, or null if the phone rejects it. The
 * phone's own name for the zone is preferred, so that times are not labelled as another zone's.
 */
export function getStoredTimeZone(timeZone: string, locale: DeviceLocale): string | null {
  const isPhoneZone = findTimeZoneGroup(timeZone)?.group.includes(locale.timeZone);
  return resolveTimeZone(isPhoneZone ? locale.timeZone : timeZone);
}
