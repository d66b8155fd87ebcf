import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import type { SearchOption } from '~/domain/profile/searchOptions';
import { t } from '~/locales';
import { getTimeZoneCity } from '~/locales/timeZoneText';
import { findCountry, listCountries, listRegions } from '~/services/holidays/countries';
import { TIME_ZONE_GROUPS } from '~/services/timeZones';

export interface RegionOptions {
  countries: SearchOption[];
  /** Empty when the whole country has the same holidays. */
  regions: SearchOption<string | null>[];
  /** The country's own zones come first. */
  timeZones: SearchOption[];
}

/** Names that people search for but that are not the listed name, by country code. */
const COUNTRY_KEYWORDS: Record<string, string> = t('setup.region.countryKeywords', {
  returnObjects: true,
});

function listCountryOptions(): SearchOption[] {
  return listCountries().map(({ code, name, regions, needsRegion }) => {
    const regionNames = needsRegion ? regions.map((region) => region.name) : [];
    const keywords = [code, COUNTRY_KEYWORDS[code] ?? '', ...regionNames].join(' ');
    return { value: code, label: name, keywords };
  });
}

function listRegionOptions(countryCode: string): SearchOption<string | null>[] {
  const options = listRegions(countryCode).map(({ code, name }) => ({ value: code, label: name }));
  return options.length > 0
    ? [...options, { value: null, label: t('setup.region.nationwide') }]
    : [];
}

function listTimeZoneOptions(countryCode: string): SearchOption[] {
  const zones = sortBy(TIME_ZONE_GROUPS, [
    (zone) => zone.countryCode !== countryCode,
    (zone) => deburr(getTimeZoneCity(zone.name)),
  ]);
  return zones.map((zone) => ({
    value: zone.name,
    label: getTimeZoneCity(zone.name),
    caption: [findCountry(zone.countryCode)?.name, zone.alternativeName]
      .filter(Boolean)
      .join(' · '),
    keywords: [COUNTRY_KEYWORDS[zone.countryCode], ...zone.mainCities, ...zone.group].join(' '),
  }));
}

export function useRegionOptions(countryCode: string): RegionOptions {
  return useMemo(
    () => ({
      countries: listCountryOptions(),
      regions: listRegionOptions(countryCode),
      timeZones: listTimeZoneOptions(countryCode),
    }),
    [countryCode]
  );
}
