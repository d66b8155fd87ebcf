import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

import countries from '~/assets/holidays/countries.json';

export interface Region {
  /** ISO 3166-2 code, such as `GB-SCT`. */
  code: string;
  name: string;
}

export interface Country {
  /** ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
  /** Empty when the whole country has the same holidays. */
  regions: Region[];
  /** True when the nationwide list lacks a holiday that most of the regions observe. */
  needsRegion: boolean;
}

function sortByName<T extends { name: string }>(items: T[]): T[] {
  return sortBy(items, (item) => deburr(item.name).toLowerCase());
}

/** Returns every country, sorted by English name. */
export function listCountries(): Country[] {
  return sortByName(countries);
}

export function findCountry(countryCode: string): Country | undefined {
  return countries.find((country) => country.code === countryCode);
}

/** Returns the regions of `countryCode`, sorted by name. */
export function listRegions(countryCode: string): Region[] {
  return sortByName(findCountry(countryCode)?.regions ?? []);
}
