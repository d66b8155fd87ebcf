import dropWhile from 'lodash/dropWhile';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import type { Amount } from '~/domain/amounts';
import { type Band, listBands } from '~/domain/calendar/bands';
import type { DayRange } from '~/domain/dates';
import {
  buildLedger,
  type DatedBalance,
  findNegativeClose,
  getBalance,
  type Ledger,
  type RangeEntry,
} from '~/domain/ledger';
import { MAX_DAY } from '~/domain/limits';
import { type OpeningPreview, previewOpening } from '~/domain/planning/previewOpening';
import { applyChanges } from '~/domain/recordChanges';
import type { RecordChange } from '~/types/records';

/** The days shown on either side of the trip and its time off. */
const MARGIN_DAYS = 3;

export interface CycleSnapshot {
  /** The days-off balance at the end of the time off that follows the trip. */
  endBalance: DatedBalance;
  bands: Band[];
}

export interface EntryChange {
  /** The entry's new version, or its old version when it is removed. */
  entry: RangeEntry;
  action: 'add' | 'update' | 'remove';
  previousRange: DayRange;
}

export interface MovePreview {
  /** The days that the bands of `before` and `after` cover. */
  range: DayRange;
  before: CycleSnapshot;
  after: CycleSnapshot;
  /** The change to the days-off balance after the last entry. */
  effect: Amount;
  entryChanges: EntryChange[];
  negativeClose: DatedBalance | null;
  opening: OpeningPreview;
}

/** `changes` must be the `ready` result of `moveCrewChange` for the trip with `tripId`. */
export function previewMove(ledger: Ledger, tripId: string, changes: RecordChange[]): MovePreview {
  const moved = buildLedger(applyChanges(ledger.account, changes), ledger.today);
  const oldCycle = getCycleRange(ledger, tripId);
  const newCycle = getCycleRange(moved, tripId);
  const range = {
    startDay: Math.min(oldCycle.startDay, newCycle.startDay) - MARGIN_DAYS,
    endDay: Math.max(oldCycle.endDay, newCycle.endDay) + MARGIN_DAYS,
  };
  return {
    range,
    before: getSnapshot(ledger, oldCycle, range),
    after: getSnapshot(moved, newCycle, range),
    effect: getBalance(moved, 'daysOff', MAX_DAY) - getBalance(ledger, 'daysOff', MAX_DAY),
    entryChanges: listEntryChanges(ledger, moved, changes),
    negativeClose: findNegativeClose(moved, 'daysOff'),
    opening: previewOpening(ledger, moved, newCycle),
  };
}

/** Returns the trip and the logged days after it, up to the next trip or unlogged day. */
function getCycleRange({ entries }: Ledger, tripId: string): DayRange {
  const [trip, ...laterEntries] = dropWhile(entries, (entry) => entry.record.id !== tripId);
  let endDay = trip!.endDay;
  for (const entry of laterEntries) {
    if (entry.recordType === 'trip' || entry.startDay > endDay + 1) break;
    endDay = Math.max(endDay, entry.endDay);
  }
  return { startDay: trip!.startDay, endDay };
}

function getSnapshot(ledger: Ledger, cycle: DayRange, range: DayRange): CycleSnapshot {
  return {
    endBalance: { day: cycle.endDay, balance: getBalance(ledger, 'daysOff', cycle.endDay) },
    bands: listBands(ledger, range),
  };
}

function listEntryChanges(before: Ledger, after: Ledger, changes: RecordChange[]): EntryChange[] {
  const oldEntries = keyBy(before.entries, (entry) => entry.record.id);
  const newEntries = keyBy(after.entries, (entry) => entry.record.id);
  const entryChanges = changes.flatMap((change): EntryChange[] => {
    if (change.recordType === 'profile') return [];
    const oldEntry = oldEntries[change.record.id];
    const newEntry = newEntries[change.record.id];
    if (oldEntry && newEntry)
      return [{ entry: newEntry, action: 'update', previousRange: oldEntry }];
    const entry = (oldEntry ?? newEntry)!;
    return [{ entry, action: newEntry ? 'add' : 'remove', previousRange: entry }];
  });
  return sortBy(entryChanges, (change) => change.entry.startDay);
}
