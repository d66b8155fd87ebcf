import { createOpeningSchema, type OpeningContext, type OpeningValues } from './openingInput';
import { buildPeriodSchedule } from './payPeriod';
import {
  payPeriodSchema,
  payRulesSchema,
  type PayRuleValues,
  toPayRuleValues,
} from './payRuleInput';
import { regionSchema, type RegionValues } from './regionInput';

import { toDecimalString } from '~/domain/amounts';
import { type DayNumber, getDayInTimeZone, toIsoDate } from '~/domain/dates';
import { MAX_CLOSE_DAY_OF_MONTH } from '~/domain/limits';
import type { RecordDraft } from '~/types/records';

export type SetupValues = RegionValues & PayRuleValues & OpeningValues;

const DEFAULT_REMINDERS = {
  closeReminderOn: true,
  closeReminderLeadDays: 1,
  eventRemindersOn: true,
};

export function getDefaultSetupValues(region: RegionValues, today: DayNumber): SetupValues {
  const payRules = toPayRuleValues(
    {
      accrualRate: '1',
      vacationPerPeriod: '0',
      periodType: 'monthly',
      closeDayOfMonth: MAX_CLOSE_DAY_OF_MONTH,
      periodDays: null,
      periodAnchor: toIsoDate(today),
    },
    toDecimalString
  );
  return {
    ...region,
    ...payRules,
    openingDaysOff: '',
    openingVacation: '',
    openingSource: null,
    payslipDate: null,
  };
}

/** Requires a valid time zone and pay period in `values`. */
export function getSetupOpeningContext(values: SetupValues, nowMs: number): OpeningContext {
  const today = getDayInTimeZone(nowMs, values.timeZone);
  return { schedule: buildPeriodSchedule(payPeriodSchema.parse(values)), today, setupDay: today };
}

/** Throws a `ZodError` when `values` is invalid. */
export function createProfile(values: SetupValues, nowMs: number): RecordDraft<'profile'> {
  return {
    ...regionSchema.parse(values),
    ...payRulesSchema.parse(values),
    ...createOpeningSchema(getSetupOpeningContext(values, nowMs)).parse(values),
    ...DEFAULT_REMINDERS,
    createdAt: new Date(nowMs).toISOString(),
  };
}
