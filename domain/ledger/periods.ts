import sumBy from 'lodash/sumBy';

import { getBalance, listRowsInRange } from './balances';
import { getPeriod } from './schedule/closes';
import type { BalanceKind, Ledger, LedgerRow } from './types';

import type { Amount } from '~/domain/amounts';
import { isDayInRange, type DayRange } from '~/domain/dates';

/** How one balance moved in a range. The signed amounts add up to `closingBalance`. */
export interface PeriodSummary {
  broughtForward: Amount;
  /** True when the range contains the opening day, so `broughtForward` is the opening balance. */
  includesOpening: boolean;
  /** Days earned, or vacation credited. */
  earned: Amount;
  used: Amount;
  cashedOut: Amount;
  adjusted: Amount;
  closingBalance: Amount;
}

export interface LedgerFilter {
  balance: BalanceKind | 'both';
  /** Null selects all periods. */
  period: DayRange | null;
}

/** Returns the pay periods from the one with the opening rows through the horizon, oldest first. */
export function listPeriods(ledger: Ledger): DayRange[] {
  let period = getPeriod(ledger.schedule, Math.min(ledger.openingDay, ledger.today));
  const periods = [period];
  while (period.endDay < Math.max(ledger.horizonDay, ledger.openingDay)) {
    period = getPeriod(ledger.schedule, period.endDay + 1);
    periods.push(period);
  }
  return periods;
}

/** No run may cross the bounds of `period`, which holds for closes, the opening day and today. */
export function summarizePeriod(
  ledger: Ledger,
  balance: BalanceKind,
  period: DayRange
): PeriodSummary {
  const rows = filterLedgerRows(ledger, { balance, period });
  const sumRows = (predicate: (row: LedgerRow) => boolean): Amount =>
    sumBy(rows.filter(predicate), 'amount');
  return {
    broughtForward: getBalance(ledger, balance, period.startDay - 1),
    includesOpening: isDayInRange(ledger.openingDay, period),
    earned: sumRows((row) => (row.run ? row.amount > 0 : row.sourceType === 'periodCredit')),
    used: sumRows((row) => row.run !== null && row.amount < 0),
    cashedOut: sumRows((row) => row.sourceType === 'cashOut'),
    adjusted: sumRows((row) => row.sourceType === 'adjustment'),
    closingBalance: getBalance(ledger, balance, period.endDay),
  };
}

/** Returns the matching rows, oldest first, with their running balances unchanged. */
export function filterLedgerRows(ledger: Ledger, filter: LedgerFilter): readonly LedgerRow[] {
  const rows = filter.balance === 'both' ? ledger.rows : ledger.rowsByBalance[filter.balance];
  return filter.period ? listRowsInRange(rows, filter.period) : rows;
}
