import { findFirstIndex } from './ordering';
import { listCloses, sumVacationCredits } from './schedule/closes';
import type { BalanceKind, DatedBalance, Ledger, LedgerRow } from './types';

import { isDisplayedNegative, type Amount } from '~/domain/amounts';
import type { DayNumber, DayRange } from '~/domain/dates';

/** Returns the balance at the end of `day`. Before the opening day it is the opening balance. */
export function getBalance(ledger: Ledger, balance: BalanceKind, day: DayNumber): Amount {
  const countedDay = Math.max(day, ledger.openingDay);
  const rows = ledger.rowsByBalance[balance];
  const nextIndex = findFirstIndex(rows, (row) => row.day > countedDay);
  return (
    rows[nextIndex - 1]!.runningBalance +
    getElapsedRunAmount(rows[nextIndex], countedDay) +
    (balance === 'vacation' ? sumCreditsAfterHorizon(ledger, countedDay) : 0)
  );
}

/** Returns the balance at each close from `startDay` through the horizon. */
export function listCloseBalances(
  ledger: Ledger,
  balance: BalanceKind,
  startDay: DayNumber
): DatedBalance[] {
  return listCloses(ledger.schedule, { startDay, endDay: ledger.horizonDay }).map((day) => ({
    day,
    balance: getBalance(ledger, balance, day),
  }));
}

/**
 * Returns the first close on or after `startDay` at which the displayed balance is below zero.
 * Twelve credits of 2.083333 less 25 days leave −0.000004, which a payslip shows as zero.
 */
export function findNegativeClose(
  ledger: Ledger,
  balance: BalanceKind,
  startDay: DayNumber = ledger.today
): DatedBalance | null {
  const closes = listCloseBalances(ledger, balance, startDay);
  return closes.find((close) => isDisplayedNegative(close.balance)) ?? null;
}

/** Returns the lowest end-of-day balance in `range`, on the first day that it occurs. */
export function getLowestBalance(
  ledger: Ledger,
  balance: BalanceKind,
  range: DayRange
): DatedBalance {
  // A balance is monotonic within a run, so a minimum lies on a row's day or on the day before it.
  const days = listRowsInRange(ledger.rowsByBalance[balance], range)
    .flatMap((row) => [row.day - 1, row.day])
    .filter((day) => day > range.startDay);
  return [range.startDay, ...days, range.endDay]
    .map((day) => ({ day, balance: getBalance(ledger, balance, day) }))
    .reduce(selectLowerBalance);
}

/** Returns `first` on a tie. */
export function selectLowerBalance(first: DatedBalance, second: DatedBalance): DatedBalance {
  return second.balance < first.balance ? second : first;
}

export function listRowsInRange(rows: readonly LedgerRow[], range: DayRange): LedgerRow[] {
  return rows.slice(
    findFirstIndex(rows, (row) => row.day >= range.startDay),
    findFirstIndex(rows, (row) => row.day > range.endDay)
  );
}

/** A run is dated on its last day, so one in progress on `day` is in the next row. */
function getElapsedRunAmount(nextRow: LedgerRow | undefined, day: DayNumber): Amount {
  const run = nextRow?.run;
  return run && run.startDay <= day ? run.amountPerDay * (day - run.startDay + 1) : 0;
}

function sumCreditsAfterHorizon(ledger: Ledger, day: DayNumber): Amount {
  const startDay = Math.max(ledger.horizonDay, ledger.openingDay) + 1;
  return day < startDay ? 0 : sumVacationCredits(ledger.schedule, { startDay, endDay: day });
}
