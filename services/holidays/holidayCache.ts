import { z } from 'zod';

import type { HolidayArea, HolidayBundle } from './bundle';

import type { Holiday } from '~/domain/calendar/holiday';
import type { Clock } from '~/services/clock';
import type { KeyValueStorage } from '~/services/store/keyValueStorage';

const holidayCacheSchema = z.object({
  countryCode: z.string(),
  regionCode: z.string().nullable(),
  year: z.number(),
  dataVersion: z.string(),
  fetchedAt: z.string(),
  items: z.array(z.object({ date: z.string(), localName: z.string(), name: z.string() })),
});

/** The holidays of one area and year, as stored on the device. */
type HolidayCache = z.infer<typeof holidayCacheSchema>;

interface HolidayDependencies {
  bundle: HolidayBundle;
  storage: KeyValueStorage;
  clock: Clock;
}

/**
 * Returns the holidays of `year`, or an empty list when it is neither cached nor bundled.
 * The cache is refreshed when `dataVersion` differs, and keeps a year that the bundle has dropped.
 * A storage failure does not reject, because the bundle still has the result.
 */
export async function loadHolidays(
  { bundle, storage, clock }: HolidayDependencies,
  area: HolidayArea,
  year: number
): Promise<Holiday[]> {
  const key = `holidays:${area.countryCode}:${area.regionCode ?? ''}:${year}`;
  const cache = await readCache(storage, key).catch(() => null);
  if (cache?.dataVersion === bundle.dataVersion) {
    return cache.items;
  }

  const items = bundle.listHolidays(area, year);
  if (items.length === 0) {
    return cache?.items ?? [];
  }
  const refreshedCache: HolidayCache = {
    countryCode: area.countryCode,
    regionCode: area.regionCode,
    year,
    dataVersion: bundle.dataVersion,
    fetchedAt: new Date(clock.now()).toISOString(),
    items,
  };
  await storage.setItem(key, JSON.stringify(refreshedCache)).catch(() => {});
  return items;
}

async function readCache(storage: KeyValueStorage, key: string): Promise<HolidayCache | null> {
  const text = await storage.getItem(key);
  return text === null ? null : holidayCacheSchema.parse(JSON.parse(text));
}
