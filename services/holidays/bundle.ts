import sortBy from 'lodash/sortBy';

import { findCountry } from './countries';

import { COUNTRY_LOADERS, DATA_VERSION } from '~/assets/holidays';
import type { Holiday } from '~/domain/calendar/holiday';
import type { Profile } from '~/types/records';

export type HolidayArea = Pick<Profile, 'countryCode' | 'regionCode'>;

/** The holiday data that ships with the app. */
export interface HolidayBundle {
  /** Changes whenever any date or name changes. */
  dataVersion: string;
  hasCountry(countryCode: string): boolean;
  /** Returns the holidays in date order, or an empty list when `year` is not bundled. */
  listHolidays(area: HolidayArea, year: number): Holiday[];
}

/** One row of `assets/holidays/<countryCode>.json`. */
interface BundledHoliday {
  name: string;
  /** Omitted when equal to `name`. */
  localName?: string;
  dates: string[];
  /** Region codes, plus the country code if the holiday is nationwide. Omitted when all apply. */
  areas?: string[];
}

/** Returns `regionCode` if the bundle has that region, else `countryCode`. */
function getAreaCode({ countryCode, regionCode }: HolidayArea): string {
  const region = findCountry(countryCode)?.regions.find(({ code }) => code === regionCode);
  return region?.code ?? countryCode;
}

export const holidayBundle: HolidayBundle = {
  dataVersion: DATA_VERSION,

  hasCountry: (countryCode) => countryCode in COUNTRY_LOADERS,

  listHolidays(area, year) {
    const rows = (COUNTRY_LOADERS[area.countryCode]?.() ?? []) as BundledHoliday[];
    const areaCode = getAreaCode(area);
    const holidays = rows
      .filter((row) => row.areas?.includes(areaCode) ?? true)
      .flatMap(({ name, localName = name, dates }) =>
        dates
          .filter((date) => date.startsWith(`${year}-`))
          .map((date) => ({ date, localName, name }))
      );
    return sortBy(holidays, 'date');
  },
};
