import type { RegionValues } from '~/domain/profile/regionInput';
import { getTimeZoneCity } from '~/locales/timeZoneText';
import { findCountry } from '~/services/holidays/countries';
import { findTimeZoneGroup } from '~/services/timeZones';

export interface RegionNames {
  countryName: string;
  regionName: string | null;
  /** The zone's main city under its current name: `Kolkata` for `Asia/Calcutta`. */
  timeZoneName: string;
}

export function useRegionNames({ countryCode, regionCode, timeZone }: RegionValues): RegionNames {
  const country = findCountry(countryCode);
  return {
    countryName: country?.name ?? countryCode,
    regionName: country?.regions.find((region) => region.code === regionCode)?.name ?? null,
    timeZoneName: getTimeZoneCity(findTimeZoneGroup(timeZone)?.name ?? timeZone),
  };
}
