import type { DayRange } from '~/domain/dates';
import { type DayEntry, getEntryRange, isTrip, setEntryRange } from '~/domain/planning/dayEntries';
import { countSharedDays, subtractRanges } from '~/domain/ranges';

/**
 * Removes `excludedRanges` from `entry` and returns the remaining parts, possibly none.
 * The first part keeps the id, every part keeps the note, and every day keeps its type.
 */
export function trimEntry(
  entry: DayEntry,
  excludedRanges: DayRange[],
  createId: () => string
): DayEntry[] {
  return subtractRanges(getEntryRange(entry), excludedRanges).map((range, index) =>
    sliceEntry(entry, range, index === 0 ? entry.record.id : createId())
  );
}

function sliceEntry<Entry extends DayEntry>(entry: Entry, range: DayRange, id: string): Entry {
  const slice = setEntryRange(entry, range);
  return { ...slice, record: { ...slice.record, ...countTravelDays(entry, range), id } };
}

/** Counts the travel days of `entry` that lie within `range`. Only a trip has any. */
function countTravelDays(
  entry: DayEntry,
  range: DayRange
): { travelOutDays?: number; travelBackDays?: number } {
  if (!isTrip(entry)) return {};
  const { startDay, endDay } = getEntryRange(entry);
  const outboundRange = { startDay, endDay: startDay + entry.record.travelOutDays - 1 };
  const returnRange = { startDay: endDay - entry.record.travelBackDays + 1, endDay };
  return {
    travelOutDays: countSharedDays(outboundRange, range),
    travelBackDays: countSharedDays(returnRange, range),
  };
}
