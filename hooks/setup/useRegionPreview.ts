import { type DayNumber, getDateParts, getDayInTimeZone, toDayNumber } from '~/domain/dates';
import type { RegionValues } from '~/domain/profile/regionInput';
import { useServices } from '~/hooks/useServices';
import { useToday } from '~/hooks/useToday';
import { holidayBundle } from '~/services/holidays/bundle';
import { resolveTimeZone } from '~/services/timeZones';

export interface RegionPreview {
  /** Today in the chosen time zone, or null while there is none. */
  today: DayNumber | null;
  nextHoliday: { day: DayNumber; name: string } | null;
}

export function useRegionPreview(values: RegionValues): RegionPreview {
  const { clock } = useServices();
  const currentDay = useToday();
  const timeZone = resolveTimeZone(values.timeZone);
  const today = timeZone ? getDayInTimeZone(clock.now(), timeZone) : null;

  const startDay = today ?? currentDay;
  const { year } = getDateParts(startDay);
  const nextHoliday = [year, year + 1]
    .flatMap((holidayYear) => holidayBundle.listHolidays(values, holidayYear))
    .map(({ date, name }) => ({ day: toDayNumber(date), name }))
    .find(({ day }) => day >= startDay);
  return { today, nextHoliday: nextHoliday ?? null };
}
