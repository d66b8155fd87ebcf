import type { Amount } from '~/domain/amounts';
import { type DayNumber, type DayRange, toDayNumber } from '~/domain/dates';
import { dateSchema } from '~/domain/input';
import { type BalanceKind, getBalance, getNextClose, getPreviousClose } from '~/domain/ledger';
import { findPayslipCheck } from '~/domain/payslip/comparison';
import { useLedger } from '~/hooks/useLedger';

/**
 * Returns the close that a route's `closeDate` means, or null when it is not a date. A date that a
 * pay rule change made an ordinary day means its period's close, unless it has a check.
 */
export function useRouteCloseDay(closeDate: string | undefined): DayNumber | null {
  const ledger = useLedger();
  const isoDate = dateSchema.safeParse(closeDate).data;
  if (!isoDate) return null;
  const day = toDayNumber(isoDate);
  return findPayslipCheck(ledger, day) ? day : getNextClose(ledger.schedule, day);
}

export function usePayslipPeriod(closeDay: DayNumber): DayRange & Record<BalanceKind, Amount> {
  const ledger = useLedger();
  return {
    startDay: getPreviousClose(ledger.schedule, closeDay) + 1,
    endDay: closeDay,
    daysOff: getBalance(ledger, 'daysOff', closeDay),
    vacation: getBalance(ledger, 'vacation', closeDay),
  };
}
