import { listAgendaItems, type AgendaItem } from './agenda';
import { listBands } from './bands';
import type { Holiday } from './holiday';

import type { Amount } from '~/domain/amounts';
import type { DayNumber } from '~/domain/dates';
import {
  findClashes,
  findSegment,
  getBalance,
  type BalanceKind,
  type DaySegment,
  type Ledger,
  type RangeEntry,
} from '~/domain/ledger';

export interface DayBalance {
  /** The balance at the end of the day. */
  amount: Amount;
  /** The sum of the day's changes. */
  change: Amount;
}

export interface DayDetails {
  segment: DaySegment | null;
  /** True when the day has no type and lies in a gap that can overstate the balance. */
  isUnlogged: boolean;
  /** Entries that include the day but lose it to `segment` by priority. */
  overriddenEntries: RangeEntry[];
  /** Everything else on the day: holidays, events, adjustments, cash-outs and a close. */
  items: AgendaItem[];
  /** Null before the opening day, for which no balance is known. */
  balances: Record<BalanceKind, DayBalance> | null;
}

export function getDayDetails(
  ledger: Ledger,
  holidays: readonly Holiday[],
  day: DayNumber
): DayDetails {
  const range = { startDay: day, endDay: day };
  const segment = findSegment(ledger.segments, day);
  return {
    segment,
    isUnlogged: listBands(ledger, range)[0]?.kind === 'unlogged',
    overriddenEntries: findClashes(ledger.entries, range, segment?.entry.record.id),
    items: listAgendaItems(ledger, holidays, range).filter((item) => item.type !== 'segment'),
    balances:
      day < ledger.openingDay
        ? null
        : {
            daysOff: getDayBalance(ledger, 'daysOff', day),
            vacation: getDayBalance(ledger, 'vacation', day),
          },
  };
}

function getDayBalance(ledger: Ledger, kind: BalanceKind, day: DayNumber): DayBalance {
  const amount = getBalance(ledger, kind, day);
  return { amount, change: amount - getBalance(ledger, kind, day - 1) };
}
