import { type DayRange, getDayCount, toRecordDates } from '~/domain/dates';
import { MAX_RANGE_DAYS } from '~/domain/limits';
import {
  type DayEntry,
  getEntryRange,
  isHomeLeave,
  listDayEntries,
  setEntryRange,
} from '~/domain/planning/dayEntries';
import { listChangedEntries } from '~/domain/planning/planResult';
import { mergeRanges, subtractRanges } from '~/domain/ranges';
import type { Account, RecordChange } from '~/types/records';

/** Returns the changes that log every free day of `gaps` as home leave. */
export function fillUnloggedDays(
  account: Account,
  gaps: DayRange[],
  createId: () => string
): RecordChange[] {
  const entries = listDayEntries(account);
  return listChangedEntries(entries, addHomeLeave(entries, gaps, createId));
}

/**
 * Returns `entries` with every free day of `ranges` covered by home leave.
 * Adjacent home leave is extended where `MAX_RANGE_DAYS` allows it.
 */
export function addHomeLeave(
  entries: DayEntry[],
  ranges: DayRange[],
  createId: () => string
): DayEntry[] {
  const occupiedRanges = entries.map(getEntryRange);
  const freeRanges = mergeRanges(ranges)
    .flatMap((range) => subtractRanges(range, occupiedRanges))
    .flatMap(splitAtMaxLength);

  const result = [...entries];
  for (const range of freeRanges) {
    const neighbor = result.find((entry) => canExtendOver(entry, range));
    if (neighbor) {
      result[result.indexOf(neighbor)] = setEntryRange(neighbor, getUnion(neighbor, range));
    } else {
      result.push(createHomeLeave(range, createId()));
    }
  }
  return result;
}

export function createHomeLeave(range: DayRange, id: string): DayEntry {
  return {
    recordType: 'leave',
    record: { id, kind: 'home', ...toRecordDates(range), note: '', deleted: false },
  };
}

function canExtendOver(entry: DayEntry, range: DayRange): boolean {
  if (!isHomeLeave(entry)) return false;
  const { startDay, endDay } = getEntryRange(entry);
  const isAdjacent = endDay + 1 === range.startDay || range.endDay + 1 === startDay;
  return isAdjacent && getDayCount(getUnion(entry, range)) <= MAX_RANGE_DAYS;
}

function getUnion(entry: DayEntry, range: DayRange): DayRange {
  const { startDay, endDay } = getEntryRange(entry);
  return { startDay: Math.min(startDay, range.startDay), endDay: Math.max(endDay, range.endDay) };
}

function splitAtMaxLength(range: DayRange): DayRange[] {
  const parts: DayRange[] = [];
  for (let startDay = range.startDay; startDay <= range.endDay; startDay += MAX_RANGE_DAYS) {
    parts.push({ startDay, endDay: Math.min(range.endDay, startDay + MAX_RANGE_DAYS - 1) });
  }
  return parts;
}
