import { getMonthOfDay } from '~/domain/calendar/months';
import { getRecordRange, toDayNumber, toIsoDate } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { buildAccount } from '~/tests/support/builders';

export const SUNDAY = 0;
export const MONDAY = 1;

export function toMonth(yearAndMonth: string) {
  return getMonthOfDay(toDayNumber(`${yearAndMonth}-01`));
}

export function toRange(startDate: string, endDate: string) {
  return getRecordRange({ startDate, endDate });
}

export function formatRange({ startDay, endDay }) {
  return `${toIsoDate(startDay)}/${toIsoDate(endDay)}`;
}

/** Today is 10 March 2027. */
export function buildTestLedger(records: Parameters<typeof buildAccount>[0] = {}) {
  return buildLedger(buildAccount(records), toDayNumber('2027-03-10'));
}
