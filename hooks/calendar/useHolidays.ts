import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Holiday } from '~/domain/calendar/holiday';
import { useAccount } from '~/hooks/useAccount';
import { useServices } from '~/hooks/useServices';
import { holidayBundle } from '~/services/holidays/bundle';
import { findCountry } from '~/services/holidays/countries';
import { loadHolidays } from '~/services/holidays/holidayCache';

/** Why holidays are missing from the calendar. */
export type HolidayIssue = 'unsupportedCountry' | 'offline' | 'unsupportedYear' | 'missingRegion';

interface LoadedHolidays {
  year: number;
  holidays: Holiday[];
  hasYear: boolean;
}

const NO_HOLIDAYS: Holiday[] = [];

/** Returns the holidays of `year` and of both adjacent years, whose days a month grid can show. */
export function useHolidays(year: number): { holidays: Holiday[]; issue: HolidayIssue | null } {
  const { storage, clock, connectivity } = useServices();
  const { countryCode, regionCode } = useAccount().profile;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const [loaded, setLoaded] = useState<LoadedHolidays | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const loadYear = (loadedYear: number): Promise<Holiday[]> =>
      loadHolidays(
        { bundle: holidayBundle, storage, clock },
        { countryCode, regionCode },
        loadedYear
      );

    void Promise.all([loadYear(year - 1), loadYear(year), loadYear(year + 1)]).then((lists) => {
      if (isCurrent) {
        setLoaded({ year, holidays: lists.flat(), hasYear: lists[1].length > 0 });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [storage, clock, countryCode, regionCode, year]);

  function getIssue(): HolidayIssue | null {
    if (!holidayBundle.hasCountry(countryCode)) {
      return 'unsupportedCountry';
    }
    if (loaded?.year === year && !loaded.hasYear) {
      return isOnline ? 'unsupportedYear' : 'offline';
    }
    return regionCode === null && findCountry(countryCode)?.needsRegion ? 'missingRegion' : null;
  }

  return { holidays: loaded?.holidays ?? NO_HOLIDAYS, issue: getIssue() };
}
