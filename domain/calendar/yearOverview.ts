import { clipBands, listBands, sumBands, type Band, type BandTotal } from './bands';
import {
  getMonthRange,
  getYearRange,
  listMonthsOfYear,
  listWeeks,
  type MonthNumber,
} from './months';

import type { DayRange } from '~/domain/dates';
import type { Ledger } from '~/domain/ledger';

export interface MonthOverview {
  month: MonthNumber;
  monthRange: DayRange;
  /** The bands cover only the days in `monthRange`. */
  weeks: (DayRange & { bands: Band[] })[];
  totals: BandTotal[];
}

export interface YearOverview {
  months: MonthOverview[];
  totals: BandTotal[];
}

export function buildYearOverview(
  ledger: Ledger,
  year: number,
  firstWeekday: number
): YearOverview {
  const yearBands = listBands(ledger, getYearRange(year));
  const months = listMonthsOfYear(year).map((month) => {
    const monthRange = getMonthRange(month);
    const bands = clipBands(yearBands, monthRange);
    const weeks = listWeeks(month, firstWeekday).map((week) => ({
      ...week,
      bands: clipBands(bands, week),
    }));
    return { month, monthRange, weeks, totals: sumBands(bands) };
  });
  return { months, totals: sumBands(yearBands) };
}
