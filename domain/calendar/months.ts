import clamp from 'lodash/clamp';
import range from 'lodash/range';

import {
  fromDateParts,
  getDateParts,
  getWeekday,
  type DayNumber,
  type DayRange,
} from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';

/** A calendar month as the number of months since January of year 0. */
export type MonthNumber = number;

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function getMonthOfDay(day: DayNumber): MonthNumber {
  const { year, month } = getDateParts(day);
  return year * MONTHS_PER_YEAR + month - 1;
}

export const MIN_MONTH = getMonthOfDay(MIN_DAY);
export const MAX_MONTH = getMonthOfDay(MAX_DAY);

/** Returns the month nearest to `month` in which a record can be dated. */
export function clampMonth(month: MonthNumber): MonthNumber {
  return clamp(month, MIN_MONTH, MAX_MONTH);
}

export function getYearOfMonth(month: MonthNumber): number {
  return Math.floor(month / MONTHS_PER_YEAR);
}

export function getMonthRange(month: MonthNumber): DayRange {
  const year = getYearOfMonth(month);
  const monthOfYear = (month % MONTHS_PER_YEAR) + 1;
  return {
    startDay: fromDateParts(year, monthOfYear, 1),
    endDay: fromDateParts(year, monthOfYear + 1, 0),
  };
}

export function getYearRange(year: number): DayRange {
  return { startDay: fromDateParts(year, 1, 1), endDay: fromDateParts(year, 12, 31) };
}

export function listMonthsOfYear(year: number): MonthNumber[] {
  return range(year * MONTHS_PER_YEAR, (year + 1) * MONTHS_PER_YEAR);
}

/** Returns the four to six whole weeks that cover `month`. `firstWeekday` is 0 for Sunday. */
export function listWeeks(month: MonthNumber, firstWeekday: number): DayRange[] {
  const { startDay, endDay } = getMonthRange(month);
  const leadingDayCount = (getWeekday(startDay) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return range(startDay - leadingDayCount, endDay + 1, DAYS_PER_WEEK).map((weekStartDay) => ({
    startDay: weekStartDay,
    endDay: weekStartDay + DAYS_PER_WEEK - 1,
  }));
}

export function listDays({ startDay, endDay }: DayRange): DayNumber[] {
  return range(startDay, endDay + 1);
}
