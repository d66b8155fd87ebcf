import { type DayRange, getRecordRange, toRecordDates } from '~/domain/dates';
import { listRangeEntries, type RangeEntry } from '~/domain/ledger';
import type { Account, Activity, Leave, RecordChange } from '~/types/records';

/** A record that gives days a type. No two of them may share a day. */
export type DayEntry = RecordChange<'trip' | 'leave' | 'activity'>;

export type TripEntry = RecordChange<'trip'>;

export type EntryKind = 'trip' | Leave['kind'] | Activity['kind'];

/** Lists the account's trips, leave and activities in ascending `startDate` order. */
export function listDayEntries(account: Account): DayEntry[] {
  return listRangeEntries(account).map(toDayEntry);
}

export function toDayEntry({ startDay, endDay, ...entry }: RangeEntry): DayEntry {
  return entry;
}

export function getEntryRange(entry: DayEntry): DayRange {
  return getRecordRange(entry.record);
}

/** Returns a copy of `entry` with the dates of `range`. */
export function setEntryRange<Entry extends DayEntry>(entry: Entry, range: DayRange): Entry {
  return { ...entry, record: { ...entry.record, ...toRecordDates(range) } };
}

export function getEntryKind(entry: DayEntry): EntryKind {
  return isTrip(entry) ? 'trip' : entry.record.kind;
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
