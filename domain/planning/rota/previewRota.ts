import range from 'lodash/range';

import { type Amount, ONE_DAY } from '~/domain/amounts';
import { type BandTotal, listBands, sumBands } from '~/domain/calendar/bands';
import { buildYearOverview, type MonthOverview } from '~/domain/calendar/yearOverview';
import { type DayRange, getDateParts, intersectRanges } from '~/domain/dates';
import {
  buildLedger,
  type DatedBalance,
  getBalance,
  getLowestBalance,
  getPayRules,
  type Ledger,
} from '~/domain/ledger';
import { type OpeningPreview, previewOpening } from '~/domain/planning/previewOpening';
import { listCycles, type RotaPlan } from '~/domain/planning/rota/planRota';
import { getCycleDayCounts } from '~/domain/planning/rota/rotaPattern';
import { applyChanges } from '~/domain/recordChanges';
import type { RecordChange } from '~/types/records';

export interface CyclePreview extends DayRange {
  change: Amount;
  closingBalance: Amount;
}

/** The days-off balance and the calendar as they would be after saving a rota plan. */
export interface RotaPreview extends DayRange {
  cycles: CyclePreview[];
  /** What one uninterrupted cycle adds, at the accrual rate on the plan's last day. */
  changePerCycle: Amount;
  lowestBalance: DatedBalance;
  months: MonthOverview[];
  totals: BandTotal[];
  opening: OpeningPreview;
}

/** `changes` must be the `ready` result of `planRota` for `plan`. */
export function previewRota(
  ledger: Ledger,
  plan: RotaPlan,
  changes: RecordChange[],
  firstWeekday: number
): RotaPreview {
  const planned = buildLedger(applyChanges(ledger.account, changes), ledger.today);
  const cycles = listCycles(plan);
  const planRange = { startDay: plan.firstDay, endDay: cycles[cycles.length - 1]!.endDay };
  const { onBoardDays, leaveDays } = getCycleDayCounts(plan.pattern);
  const { accrualRate } = getPayRules(ledger.schedule, planRange.endDay);
  return {
    ...planRange,
    cycles: cycles.map((cycle) => {
      const closingBalance = getBalance(planned, 'daysOff', cycle.endDay);
      const change = closingBalance - getBalance(planned, 'daysOff', cycle.startDay - 1);
      return { ...cycle, change, closingBalance };
    }),
    changePerCycle: onBoardDays * accrualRate - leaveDays * ONE_DAY,
    lowestBalance: getLowestBalance(planned, 'daysOff', planRange),
    months: listMonthOverviews(planned, planRange, firstWeekday),
    totals: sumBands(listBands(planned, planRange)),
    opening: previewOpening(ledger, planned, planRange),
  };
}

function listMonthOverviews(ledger: Ledger, days: DayRange, firstWeekday: number): MonthOverview[] {
  return range(getDateParts(days.startDay).year, getDateParts(days.endDay).year + 1)
    .flatMap((year) => buildYearOverview(ledger, year, firstWeekday).months)
    .filter((month) => intersectRanges(month.monthRange, days));
}
