import { getRecordRange, intersectRanges, type DayRange } from '~/domain/dates';
import { compareIds } from '~/domain/ledger/ordering';
import type { Account, Activity, Leave, Trip } from '~/types/records';

export type RangeRecord =
  | { recordType: 'trip'; record: Trip }
  | { recordType: 'leave'; record: Leave }
  | { recordType: 'activity'; record: Activity };

/** A trip, leave or activity with its whole range. */
export type RangeEntry = RangeRecord & DayRange;

/** The days that two entries both claim. `first` starts on or before `second`. */
export interface Overlap extends DayRange {
  first: RangeEntry;
  second: RangeEntry;
}

/** Returns the account's trips, leaves and activities, ordered by start day and then by id. */
export function listRangeEntries(
  account: Pick<Account, 'trips' | 'leaves' | 'activities'>
): RangeEntry[] {
  const entries = [
    ...account.trips.map((record) => toEntry('trip', record)),
    ...account.leaves.map((record) => toEntry('leave', record)),
    ...account.activities.map((record) => toEntry('activity', record)),
  ];
  return entries.sort(
    (first, second) =>
      first.startDay - second.startDay || compareIds(first.record.id, second.record.id)
  );
}

/** Returns the entries that share a day with `range`, except the record with `excludedId`. */
export function findClashes(
  entries: readonly RangeEntry[],
  range: DayRange,
  excludedId?: string
): RangeEntry[] {
  return entries.filter(
    (entry) => entry.record.id !== excludedId && intersectRanges(entry, range) !== null
  );
}

/**
 * Returns one overlap for each entry that starts inside an earlier one, paired with the earlier
 * entry that ends last. `entries` must be ordered by start day.
 */
export function findOverlaps(entries: readonly RangeEntry[]): Overlap[] {
  const overlaps: Overlap[] = [];
  let lastEnding: RangeEntry | undefined;
  for (const entry of entries) {
    const sharedRange = lastEnding && intersectRanges(lastEnding, entry);
    if (lastEnding && sharedRange) {
      overlaps.push({ ...sharedRange, first: lastEnding, second: entry });
    }
    if (!lastEnding || entry.endDay > lastEnding.endDay) {
      lastEnding = entry;
    }
  }
  return overlaps;
}

function toEntry(recordType: RangeRecord['recordType'], record: RangeRecord['record']): RangeEntry {
  const { startDay, endDay } = getRecordRange(record);
  return { recordType, record, startDay, endDay } as RangeEntry;
}
