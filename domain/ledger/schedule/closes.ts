import { getPayRules, type PayRuleFields, type PaySchedule } from './payRules';

import type { Amount } from '~/domain/amounts';
import {
  fromDateParts,
  getDateParts,
  getDaysInMonth,
  toDayNumber,
  type DayNumber,
  type DayRange,
} from '~/domain/dates';

/** Returns the first close on or after `day`. */
export function getNextClose(schedule: PaySchedule, day: DayNumber): DayNumber {
  const rules = getPayRules(schedule, day);
  const closeDay = getPeriodByRules(rules.fields, day).endDay;
  return closeDay <= rules.endDay ? closeDay : getNextClose(schedule, rules.endDay + 1);
}

/** Returns the last close before `day`. */
export function getPreviousClose(schedule: PaySchedule, day: DayNumber): DayNumber {
  const rules = getPayRules(schedule, day - 1);
  const closeDay = getPeriodByRules(rules.fields, day).startDay - 1;
  return closeDay >= rules.startDay ? closeDay : getPreviousClose(schedule, rules.startDay);
}

export function isCloseDay(schedule: PaySchedule, day: DayNumber): boolean {
  return getNextClose(schedule, day) === day;
}

/** Returns the closes in `range`, oldest first. */
export function listCloses(schedule: PaySchedule, range: DayRange): DayNumber[] {
  const closeDays = [];
  let closeDay = getNextClose(schedule, range.startDay);
  while (closeDay <= range.endDay) {
    closeDays.push(closeDay);
    closeDay = getNextClose(schedule, closeDay + 1);
  }
  return closeDays;
}

/** Returns the pay period that contains `day`. Its `endDay` is the close. */
export function getPeriod(schedule: PaySchedule, day: DayNumber): DayRange {
  return { startDay: getPreviousClose(schedule, day) + 1, endDay: getNextClose(schedule, day) };
}

/** Returns the total vacation that the closes in `range` credit. */
export function sumVacationCredits(schedule: PaySchedule, range: DayRange): Amount {
  return listCloses(schedule, range).reduce(
    (total, closeDay) => total + getPayRules(schedule, closeDay).vacationPerPeriod,
    0
  );
}

/** Returns the period that would contain `day` if `fields` applied on every date. */
function getPeriodByRules(fields: PayRuleFields, day: DayNumber): DayRange {
  if (fields.periodType === 'interval' && fields.periodDays !== null) {
    const anchorDay = toDayNumber(fields.periodAnchor);
    const endDay = anchorDay + Math.ceil((day - anchorDay) / fields.periodDays) * fields.periodDays;
    return { startDay: endDay - fields.periodDays + 1, endDay };
  }

  const { year, month } = getDateParts(day);
  const closeInMonth = getMonthlyClose(year, month, fields.closeDayOfMonth);
  return day <= closeInMonth
    ? {
        startDay: getMonthlyClose(year, month - 1, fields.closeDayOfMonth) + 1,
        endDay: closeInMonth,
      }
    : {
        startDay: closeInMonth + 1,
        endDay: getMonthlyClose(year, month + 1, fields.closeDayOfMonth),
      };
}

function getMonthlyClose(year: number, month: number, closeDayOfMonth: number): DayNumber {
  return fromDateParts(year, month, Math.min(closeDayOfMonth, getDaysInMonth(year, month)));
}
