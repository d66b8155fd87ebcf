import { getBalance, getLowestBalance, listCloseBalances, selectLowerBalance } from './balances';
import { buildLedger } from './buildLedger';
import type { RangeEntry } from './days/entries';
import type { DatedBalance, Ledger } from './types';

import { HALF_DAY, isDisplayedNegative, type Amount } from '~/domain/amounts';
import type { DayNumber } from '~/domain/dates';

export interface SafeCashOut {
  amount: Amount;
  /** The close that limits `amount`, or null when the balance on the first day does. */
  limitingCloseDay: DayNumber | null;
  /** True when no leave follows the last trip, so that `amount` may be overstated. */
  isPlanEndingOnTrip: boolean;
  /** The lowest balance after cashing out `amount`, when it is below zero between closes. */
  dip: DatedBalance | null;
  /** The lowest balance on any day, before the cash-out. */
  lowestBalance: DatedBalance;
}

export interface SafeCashOutOptions {
  /** The date of the cash-out. A day before today counts as today. */
  fromDay?: DayNumber;
  /** The cash-out being edited, which must not limit itself. */
  excludedCashOutId?: string;
}

export function getSafeCashOut(
  fullLedger: Ledger,
  { fromDay = fullLedger.today, excludedCashOutId }: SafeCashOutOptions = {}
): SafeCashOut {
  const ledger = excludedCashOutId ? excludeCashOut(fullLedger, excludedCashOutId) : fullLedger;
  const startDay = Math.max(fromDay, ledger.today);
  const start = { day: startDay, balance: getBalance(ledger, 'daysOff', startDay) };
  const limit = listCloseBalances(ledger, 'daysOff', startDay).reduce(selectLowerBalance, start);
  const amount = Math.max(0, Math.floor(limit.balance / HALF_DAY) * HALF_DAY);

  const endDay = Math.max(startDay, ledger.horizonDay);
  const lowestBalance = getLowestBalance(ledger, 'daysOff', { startDay, endDay });
  const dip = { day: lowestBalance.day, balance: lowestBalance.balance - amount };
  const hasDip = lowestBalance.balance < limit.balance && isDisplayedNegative(dip.balance);

  return {
    amount,
    limitingCloseDay: limit === start ? null : limit.day,
    isPlanEndingOnTrip: findTripWithoutLeave(ledger) !== null,
    dip: hasDip ? dip : null,
    lowestBalance,
  };
}

/** Returns the last trip when no leave follows it. */
export function findTripWithoutLeave({ segments }: Ledger): RangeEntry | null {
  const entry = segments.findLast((segment) => segment.dayType !== 'activity')?.entry;
  return entry?.recordType === 'trip' ? entry : null;
}

function excludeCashOut({ account, today }: Ledger, cashOutId: string): Ledger {
  const cashOuts = account.cashOuts.filter((cashOut) => cashOut.id !== cashOutId);
  return buildLedger({ ...account, cashOuts }, today);
}
