import type { PayPeriodFields } from './payRuleInput';

import type { Amount } from '~/domain/amounts';
import { MONTHS_PER_YEAR } from '~/domain/calendar/months';
import type { DayNumber } from '~/domain/dates';
import { buildPaySchedule, getNextClose, type PaySchedule } from '~/domain/ledger';

/** 52 weeks, as payroll counts a year: 13 periods of 28 days, or 26 of 14. */
const DAYS_PER_PAY_YEAR = 364;

/** Returns a schedule whose closes follow `period` on every date. */
export function buildPeriodSchedule(period: PayPeriodFields): PaySchedule {
  return buildPaySchedule({ ...period, accrualRate: '0', vacationPerPeriod: '0' });
}

/** Returns the first `count` closes on or after `startDay`. */
export function listNextCloses(
  period: PayPeriodFields,
  startDay: DayNumber,
  count: number
): DayNumber[] {
  const schedule = buildPeriodSchedule(period);
  const closeDays: DayNumber[] = [];
  let day = startDay;
  while (closeDays.length < count) {
    const closeDay = getNextClose(schedule, day);
    closeDays.push(closeDay);
    day = closeDay + 1;
  }
  return closeDays;
}

export function getVacationPerYear(period: PayPeriodFields, vacationPerPeriod: Amount): Amount {
  const periodCount =
    period.periodDays === null ? MONTHS_PER_YEAR : DAYS_PER_PAY_YEAR / period.periodDays;
  return Math.round(vacationPerPeriod * periodCount);
}
