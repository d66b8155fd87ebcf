import dropWhile from 'lodash/dropWhile';

import type { Amount } from '~/domain/amounts';
import type { DayNumber, DayRange } from '~/domain/dates';
import {
  buildLedger,
  type DatedBalance,
  type DaySegment,
  findNegativeClose,
  getBalance,
  getLowestBalance,
  type Ledger,
} from '~/domain/ledger';
import { applyChanges } from '~/domain/recordChanges';
import type { RecordChange } from '~/types/records';

export interface CyclePreview extends DayRange {
  change: Amount;
  closingBalance: Amount;
}

/** The days-off balance and the calendar as they would be after saving a rota plan. */
export interface RotaPreview {
  range: DayRange;
  cycles: CyclePreview[];
  lowestBalance: DatedBalance;
  segments: readonly DaySegment[];
}

/** The days-off balance at the end of the time off after the trip, before and after a move. */
export interface MovePreview {
  before: DatedBalance;
  after: DatedBalance;
  negativeClose: DatedBalance | null;
  segments: readonly DaySegment[];
}

/** `cycles` must not be empty. */
export function previewRota(
  ledger: Ledger,
  changes: RecordChange[],
  cycles: DayRange[]
): RotaPreview {
  const planned = buildPreviewLedger(ledger, changes);
  const range = { startDay: cycles[0]!.startDay, endDay: cycles[cycles.length - 1]!.endDay };
  return {
    range,
    cycles: cycles.map((cycle) => {
      const closingBalance = getBalance(planned, 'daysOff', cycle.endDay);
      const change = closingBalance - getBalance(planned, 'daysOff', cycle.startDay - 1);
      return { ...cycle, change, closingBalance };
    }),
    lowestBalance: getLowestBalance(planned, 'daysOff', range),
    segments: planned.segments,
  };
}

export function previewMove(ledger: Ledger, changes: RecordChange[], tripId: string): MovePreview {
  const moved = buildPreviewLedger(ledger, changes);
  return {
    before: getCycleEndBalance(ledger, tripId),
    after: getCycleEndBalance(moved, tripId),
    negativeClose: findNegativeClose(moved, 'daysOff'),
    segments: moved.segments,
  };
}

function buildPreviewLedger(ledger: Ledger, changes: RecordChange[]): Ledger {
  return buildLedger(applyChanges(ledger.account, changes), ledger.today);
}

function getCycleEndBalance(ledger: Ledger, tripId: string): DatedBalance {
  const day = getCycleEndDay(ledger, tripId);
  return { day, balance: getBalance(ledger, 'daysOff', day) };
}

/** Returns the last logged day before the next trip or the next unlogged day. */
function getCycleEndDay({ entries }: Ledger, tripId: string): DayNumber {
  const [trip, ...laterEntries] = dropWhile(entries, (entry) => entry.record.id !== tripId);
  let endDay = trip!.endDay;
  for (const entry of laterEntries) {
    if (entry.recordType === 'trip' || entry.startDay > endDay + 1) break;
    endDay = Math.max(endDay, entry.endDay);
  }
  return endDay;
}
