import sumBy from 'lodash/sumBy';

import { type Amount, ONE_DAY } from '~/domain/amounts';
import { type DayNumber, type DayRange, getDayCount, intersectRanges } from '~/domain/dates';
import {
  filterLedgerRows,
  getPreviousClose,
  type Ledger,
  listGaps,
  listSegments,
} from '~/domain/ledger';
import {
  type BalanceComparison,
  comparePayslip,
  listPayslipChecks,
} from '~/domain/payslip/comparison';
import { countSharedDays } from '~/domain/ranges';

/** One way in which payroll may have counted the period differently. */
export type Cause = {
  /** What the cause would add to the ledger's balance. */
  amount: Amount;
} & (
  | { code: 'travelAsOnBoard' | 'travelAsLeave'; days: 'travel'; dayCount: number }
  | { code: 'unloggedAsOnBoard' | 'unloggedAsLeave'; days: 'unlogged'; dayCount: number }
  | { code: 'cashOut' | 'adjustment' | 'periodCredit' | 'carriedOver'; days: null; day: DayNumber }
);

/** Returns the counted days of the period that ends on `closeDay`. */
export function getCountedPeriod(ledger: Ledger, closeDay: DayNumber): DayRange {
  const previousDay = Math.max(getPreviousClose(ledger.schedule, closeDay), ledger.openingDay);
  return { startDay: previousDay + 1, endDay: closeDay };
}

/** Returns every cause that the period's records allow, whatever the size of the difference. */
export function listCauseCandidates(ledger: Ledger, comparison: BalanceComparison): Cause[] {
  const period = getCountedPeriod(ledger, comparison.closeDay);
  const candidates = [
    ...listCarriedOverCauses(ledger, comparison),
    ...listUnprocessedCauses(ledger, comparison, period),
    ...listTravelCauses(ledger, comparison, period),
    ...listUnloggedCauses(ledger, comparison, period),
  ];
  return candidates.filter((cause) => cause.amount !== 0);
}

function listCarriedOverCauses(ledger: Ledger, { balance, closeDay }: BalanceComparison): Cause[] {
  const previous = listPayslipChecks(ledger)
    .flatMap((check) => comparePayslip(ledger, check))
    .filter((other) => other.balance === balance && other.closeDay < closeDay)
    .pop();
  if (!previous) return [];
  return [{ code: 'carriedOver', days: null, day: previous.closeDay, amount: previous.difference }];
}

function listUnprocessedCauses(
  ledger: Ledger,
  { balance }: BalanceComparison,
  period: DayRange
): Cause[] {
  return filterLedgerRows(ledger, { balance, period }).flatMap(({ sourceType, day, amount }) =>
    sourceType === 'cashOut' || sourceType === 'adjustment' || sourceType === 'periodCredit'
      ? [{ code: sourceType, days: null, day, amount: -amount }]
      : []
  );
}

function listTravelCauses(
  ledger: Ledger,
  { balance }: BalanceComparison,
  period: DayRange
): Cause[] {
  if (balance === 'vacation') return [];
  const ranges = listSegments(ledger.segments, period)
    .filter((segment) => segment.dayType === 'travel')
    .flatMap((segment) => intersectRanges(segment, period) ?? []);
  const dayCount = sumBy(ranges, getDayCount);
  return [
    { code: 'travelAsOnBoard', days: 'travel', dayCount, amount: sumAccrual(ledger, ranges) },
    { code: 'travelAsLeave', days: 'travel', dayCount, amount: -dayCount * ONE_DAY },
  ];
}

function listUnloggedCauses(
  ledger: Ledger,
  { balance }: BalanceComparison,
  period: DayRange
): Cause[] {
  const ranges = listGaps(ledger.segments, period);
  const dayCount = sumBy(ranges, getDayCount);
  const earned = balance === 'daysOff' ? sumAccrual(ledger, ranges) : 0;
  return [
    { code: 'unloggedAsLeave', days: 'unlogged', dayCount, amount: -dayCount * ONE_DAY },
    { code: 'unloggedAsOnBoard', days: 'unlogged', dayCount, amount: earned },
  ];
}

/** Returns what `ranges` would earn on board, at the accrual rate of each day. */
function sumAccrual({ schedule }: Ledger, ranges: DayRange[]): Amount {
  return sumBy(ranges, (range) =>
    sumBy(schedule, (rules) => countSharedDays(range, rules) * rules.accrualRate)
  );
}
