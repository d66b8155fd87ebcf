import sortBy from 'lodash/sortBy';

import { type DayRange, getRecordRange, toRecordDates } from '~/domain/dates';
import type { Account, RecordChange } from '~/types/records';

/** A record that gives days a type. No two of them may share a day. */
export type DayEntry = RecordChange<'trip' | 'leave' | 'activity'>;

export type TripEntry = RecordChange<'trip'>;

/** Lists the account's trips, leave and activities in ascending `startDate` order. */
export function listDayEntries(account: Account): DayEntry[] {
  return sortBy<DayEntry>(
    [
      ...account.trips.map((record) => ({ recordType: 'trip' as const, record })),
      ...account.leaves.map((record) => ({ recordType: 'leave' as const, record })),
      ...account.activities.map((record) => ({ recordType: 'activity' as const, record })),
    ],
    (entry) => entry.record.startDate
  );
}

export function getEntryRange(entry: DayEntry): DayRange {
  return getRecordRange(entry.record);
}

/** Returns a copy of `entry` with the dates of `range`. */
export function setEntryRange<Entry extends DayEntry>(entry: Entry, range: DayRange): Entry {
  return { ...entry, record: { ...entry.record, ...toRecordDates(range) } };
}

export function isTrip(entry: DayEntry): entry is TripEntry {
  return entry.recordType === 'trip';
}

export function isHomeLeave(entry: DayEntry): boolean {
  return entry.recordType === 'leave' && entry.record.kind === 'home';
}

/** Trips and home leave form the rota. Bulk operations never move a vacation or an activity. */
export function isRotaEntry(entry: DayEntry): boolean {
  return isTrip(entry) || isHomeLeave(entry);
}

/** Returns the `entries` that share at least one day with `range`. */
export function findClashes(entries: DayEntry[], range: DayRange): DayEntry[] {
  const { startDate, endDate } = toRecordDates(range);
  return entries.filter(({ record }) => record.startDate <= endDate && record.endDate >= startDate);
}
