import sortBy from 'lodash/sortBy';

import { type DayRange, getDayCount, intersectRanges } from './dates';

export function shiftRange(range: DayRange, offsetDays: number): DayRange {
  return { startDay: range.startDay + offsetDays, endDay: range.endDay + offsetDays };
}

export function countSharedDays(first: DayRange, second: DayRange): number {
  const intersection = intersectRanges(first, second);
  return intersection ? getDayCount(intersection) : 0;
}

/** Returns the parts of `range` outside all `excludedRanges`, in ascending order. */
export function subtractRanges(range: DayRange, excludedRanges: DayRange[]): DayRange[] {
  const intersecting = excludedRanges.filter((excluded) => intersectRanges(range, excluded));
  const remainingRanges: DayRange[] = [];
  let startDay = range.startDay;
  for (const excluded of sortBy(intersecting, 'startDay')) {
    if (excluded.startDay > startDay) {
      remainingRanges.push({ startDay, endDay: excluded.startDay - 1 });
    }
    startDay = Math.max(startDay, excluded.endDay + 1);
  }
  if (startDay <= range.endDay) remainingRanges.push({ startDay, endDay: range.endDay });
  return remainingRanges;
}

/** Joins overlapping and adjacent `ranges`, and returns the results in ascending order. */
export function mergeRanges(ranges: DayRange[]): DayRange[] {
  const mergedRanges: DayRange[] = [];
  for (const range of sortBy(ranges, 'startDay')) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.startDay <= previous.endDay + 1) {
      previous.endDay = Math.max(previous.endDay, range.endDay);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
