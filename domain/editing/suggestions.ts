import sortBy from 'lodash/sortBy';

import type { EntryFields, Prefill } from './schemas';

import {
  type DayNumber,
  type DayRange,
  getDayCount,
  toDayNumber,
  toRecordDates,
} from '~/domain/dates';
import { findSegment, type Ledger, listGaps } from '~/domain/ledger';
import { MAX_DAY } from '~/domain/limits';
import { isHomeLeave, isRotaEntry, isTrip } from '~/domain/planning/dayEntries';
import type { Activity, Leave } from '~/types/records';

const DEFAULT_TRIP_DAYS = 14;
const DEFAULT_LEAVE_DAYS = 7;
const DEFAULT_ACTIVITY_DAYS = 1;

export interface Suggestion<Fields> {
  fields: Fields;
  /** The length of the last trip or home leave, if there is one. */
  lastDayCount?: number;
}

/** Repeats the length and the travel days of the last trip. */
export function suggestTrip(ledger: Ledger, prefill: Prefill): Suggestion<EntryFields<'trip'>> {
  const lastTrip = ledger.entries.findLast((entry) => entry.recordType === 'trip');
  const lastDayCount = lastTrip && getDayCount(lastTrip);
  const range = suggestRange(ledger, prefill, lastDayCount ?? DEFAULT_TRIP_DAYS);
  const { travelOutDays = 0, travelBackDays = 0 } = lastTrip?.record ?? {};
  const travelDays =
    travelOutDays + travelBackDays <= getDayCount(range)
      ? { travelOutDays, travelBackDays }
      : { travelOutDays: 0, travelBackDays: 0 };
  return { fields: { ...toRecordDates(range), ...travelDays, note: '' }, lastDayCount };
}

/** Home leave repeats the length of the last one. A vacation starts in the next home leave. */
export function suggestLeave(ledger: Ledger, prefill: Prefill): Suggestion<EntryFields<'leave'>> {
  const kind = prefill.kind ?? suggestLeaveKind(ledger, prefill);
  const lastLeave = ledger.entries.findLast(isHomeLeave);
  const lastDayCount = lastLeave && getDayCount(lastLeave);
  const range =
    kind === 'home'
      ? suggestRange(ledger, prefill, lastDayCount ?? DEFAULT_LEAVE_DAYS)
      : suggestRange(ledger, prefill, DEFAULT_LEAVE_DAYS, findNextHomeDay(ledger));
  return { fields: { ...toRecordDates(range), kind, note: '' }, lastDayCount };
}

/** Starts today if today is logged, because a planned rota has no free day until it ends. */
export function suggestActivity(
  ledger: Ledger,
  prefill: Prefill
): Suggestion<EntryFields<'activity'>> {
  const kind = 'training';
  const effect = getRememberedEffect(ledger.account.activities, kind);
  const { segments, today } = ledger;
  const startDay = findSegment(segments, today) ? today : undefined;
  const range = suggestRange(ledger, prefill, DEFAULT_ACTIVITY_DAYS, startDay);
  return { fields: { ...toRecordDates(range), kind, effect, note: '' } };
}

/** Returns the effect of the most recently saved activity of `kind`, so that the choice syncs. */
export function getRememberedEffect(
  activities: readonly Activity[],
  kind: Activity['kind']
): Activity['effect'] {
  const sameKind = activities.filter((activity) => activity.kind === kind);
  const oldestFirst = sortBy(sameKind, [({ updatedAt }) => Date.parse(updatedAt), 'startDate']);
  return oldestFirst.pop()?.effect ?? 'neutral';
}

/** Suggests a vacation where home leave is already logged: on `startDate`, or after the planned trips. */
function suggestLeaveKind(ledger: Ledger, { startDate }: Prefill): Leave['kind'] {
  const hasHomeLeave = startDate
    ? findSegment(ledger.segments, toDayNumber(startDate))?.dayType === 'homeLeave'
    : isRotaPlannedAhead(ledger);
  return hasHomeLeave ? 'vacation' : 'home';
}

function isRotaPlannedAhead({ entries, today }: Ledger): boolean {
  const lastEntry = entries.findLast(isRotaEntry);
  const hasFutureTrip = entries.some((entry) => isTrip(entry) && entry.startDay > today);
  return hasFutureTrip && lastEntry !== undefined && isHomeLeave(lastEntry);
}

function findNextHomeDay({ segments, today }: Ledger): DayNumber | undefined {
  const segment = segments.find(
    ({ dayType, endDay }) => dayType === 'homeLeave' && endDay >= today
  );
  return segment && Math.max(segment.startDay, today);
}

/** Prefilled dates win. A suggested range that starts on an unlogged day stops at the next entry. */
function suggestRange(
  ledger: Ledger,
  { startDate, endDate }: Prefill,
  dayCount: number,
  defaultStartDay = suggestStartDay(ledger)
): DayRange {
  const startDay = startDate ? toDayNumber(startDate) : defaultStartDay;
  if (startDate && endDate && endDate >= startDate) {
    return { startDay, endDay: toDayNumber(endDate) };
  }
  const range = { startDay, endDay: Math.min(startDay + dayCount - 1, MAX_DAY) };
  const [firstGap] = listGaps(ledger.segments, range);
  return firstGap?.startDay === startDay ? firstGap : range;
}

/**
 * Returns the first unlogged day after the last trip or home leave, so that a vacation or a course
 * booked far ahead does not skip the months before it.
 */
function suggestStartDay({ entries, segments, today }: Ledger): DayNumber {
  const lastEntry = entries.findLast(isRotaEntry) ?? entries[entries.length - 1];
  let day = lastEntry ? lastEntry.endDay + 1 : today;
  while (findSegment(segments, day)) {
    day += 1;
  }
  return Math.min(day, MAX_DAY);
}
