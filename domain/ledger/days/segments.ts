import type { RangeEntry } from './entries';

import type { DayNumber, DayRange } from '~/domain/dates';
import { compareIds, findFirstIndex } from '~/domain/ledger/ordering';
import { subtractRanges } from '~/domain/ranges';

export type DayType = 'travel' | 'onBoard' | 'activity' | 'homeLeave' | 'vacation';

/** Consecutive days of one type that belong to one record. */
export interface DaySegment extends DayRange {
  dayType: DayType;
  entry: RangeEntry;
}

/** Where entries overlap, the lowest value takes the day. */
const DAY_TYPE_PRIORITY: Record<DayType, number> = {
  travel: 0,
  onBoard: 1,
  activity: 2,
  homeLeave: 3,
  vacation: 4,
};

/** Gives each day at most one type. Returns disjoint segments, oldest first. */
export function classifyDays(entries: readonly RangeEntry[]): DaySegment[] {
  const candidates = entries
    .flatMap(splitByDayType)
    .sort((first, second) => first.startDay - second.startDay);
  const segments: DaySegment[] = [];
  let active: DaySegment[] = [];
  let day = -Infinity;

  // Each pass assigns the days up to the next candidate's start. The last pass assigns the rest.
  for (let index = 0; index <= candidates.length; index += 1) {
    const next = candidates[index];
    const nextStartDay = next ? next.startDay : Infinity;
    while (active.length > 0 && day < nextStartDay) {
      const winner = active.reduce(selectByPriority);
      const endDay = Math.min(winner.endDay, nextStartDay - 1);
      appendSegment(segments, winner, day, endDay);
      active = active.filter((candidate) => candidate.endDay > endDay);
      day = endDay + 1;
    }
    if (next) {
      active.push(next);
      day = nextStartDay;
    }
  }
  return segments;
}

/** Returns an entry's own days by type, ignoring other entries: up to three parts for a trip. */
function splitByDayType(entry: RangeEntry): DaySegment[] {
  const { startDay, endDay } = entry;
  if (entry.recordType === 'activity') {
    return [{ startDay, endDay, dayType: 'activity', entry }];
  }
  if (entry.recordType === 'leave') {
    const dayType = entry.record.kind === 'home' ? 'homeLeave' : 'vacation';
    return [{ startDay, endDay, dayType, entry }];
  }
  const firstDayOnBoard = startDay + entry.record.travelOutDays;
  const lastDayOnBoard = endDay - entry.record.travelBackDays;
  const parts: DaySegment[] = [
    { startDay, endDay: firstDayOnBoard - 1, dayType: 'travel', entry },
    { startDay: firstDayOnBoard, endDay: lastDayOnBoard, dayType: 'onBoard', entry },
    { startDay: lastDayOnBoard + 1, endDay, dayType: 'travel', entry },
  ];
  return parts.filter((part) => part.startDay <= part.endDay);
}

/** Returns whether `day` is among a trip's outbound travel days. */
export function isOutboundDay(entry: RangeEntry, day: DayNumber): boolean {
  return entry.recordType === 'trip' && day < entry.startDay + entry.record.travelOutDays;
}

/** Returns the segment that contains `day`, or null when the day is unlogged. */
export function findSegment(segments: readonly DaySegment[], day: DayNumber): DaySegment | null {
  return listSegments(segments, { startDay: day, endDay: day })[0] ?? null;
}

/** Returns the segments that share a day with `range`. They are not clipped to it. */
export function listSegments(segments: readonly DaySegment[], range: DayRange): DaySegment[] {
  return segments.slice(
    findFirstIndex(segments, (segment) => segment.endDay >= range.startDay),
    findFirstIndex(segments, (segment) => segment.startDay > range.endDay)
  );
}

/** Returns the runs of days in `range` that no segment contains, oldest first. */
export function listGaps(segments: readonly DaySegment[], range: DayRange): DayRange[] {
  return subtractRanges(range, listSegments(segments, range));
}

function selectByPriority(first: DaySegment, second: DaySegment): DaySegment {
  const order =
    DAY_TYPE_PRIORITY[first.dayType] - DAY_TYPE_PRIORITY[second.dayType] ||
    first.entry.startDay - second.entry.startDay ||
    compareIds(first.entry.record.id, second.entry.record.id);
  return order <= 0 ? first : second;
}

function appendSegment(
  segments: DaySegment[],
  { dayType, entry }: DaySegment,
  startDay: DayNumber,
  endDay: DayNumber
): void {
  const last = segments[segments.length - 1];
  if (last?.entry === entry && last.dayType === dayType && last.endDay === startDay - 1) {
    last.endDay = endDay;
  } else {
    segments.push({ startDay, endDay, dayType, entry });
  }
}
