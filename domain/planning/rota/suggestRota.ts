import sortBy from 'lodash/sortBy';

import { type DayNumber, getDayCount, getRecordRange } from '~/domain/dates';
import { MAX_DAY } from '~/domain/limits';
import { getEntryRange, isRotaEntry, isTrip, listDayEntries } from '~/domain/planning/dayEntries';
import {
  findPatternProblem,
  getCycleDayCounts,
  MAX_PATTERN_DAYS,
  ROTA_PRESETS,
  type RotaPattern,
} from '~/domain/planning/rota/rotaPattern';
import type { Account, Trip } from '~/types/records';

const DEFAULT_PATTERN: RotaPattern = {
  daysOn: 14,
  daysOff: 14,
  travelOutDays: 0,
  travelBackDays: 0,
  travelSource: 'daysOff',
};

/**
 * Returns the day on which a new plan continues the logged rota: the day after its last home
 * leave, or the start of its last trip when no leave follows that trip. Without a rota, `today`.
 */
export function suggestFirstDay(account: Account, today: DayNumber): DayNumber {
  const lastEntry = listDayEntries(account).filter(isRotaEntry).pop();
  if (!lastEntry) return today;
  const { startDay, endDay } = getEntryRange(lastEntry);
  return isTrip(lastEntry) ? startDay : Math.min(endDay + 1, MAX_DAY);
}

/** Returns the pattern that repeats the last trip at the interval between the last two trips. */
export function suggestPattern(account: Account): RotaPattern {
  const [lastTrip, previousTrip] = sortBy(account.trips, 'startDate').reverse();
  if (!lastTrip) return DEFAULT_PATTERN;

  const { travelOutDays, travelBackDays } = lastTrip;
  const base = { ...DEFAULT_PATTERN, travelOutDays, travelBackDays };
  const tripDays = getDayCount(getRecordRange(lastTrip));
  const cycleDays = previousTrip && countDaysBetweenStarts(previousTrip, lastTrip);
  const presetPattern = listPresetPatterns(base).find(
    (pattern) =>
      getCycleDayCounts(pattern).tripDays === tripDays &&
      (cycleDays === undefined || pattern.daysOn + pattern.daysOff === cycleDays)
  );
  if (presetPattern) return presetPattern;

  const daysOn = tripDays - travelOutDays - travelBackDays;
  const pattern = { ...base, daysOn, daysOff: cycleDays ? cycleDays - daysOn : daysOn };
  const isWithinLimit = Math.max(pattern.daysOn, pattern.daysOff) <= MAX_PATTERN_DAYS;
  return isWithinLimit && !findPatternProblem(pattern) ? pattern : base;
}

function listPresetPatterns(base: RotaPattern): RotaPattern[] {
  return (['daysOff', 'daysOn'] as const).flatMap((travelSource) =>
    ROTA_PRESETS.map(({ daysOn, daysOff }) => ({ ...base, daysOn, daysOff, travelSource }))
  );
}

function countDaysBetweenStarts(first: Trip, second: Trip): number {
  return getRecordRange(second).startDay - getRecordRange(first).startDay;
}
