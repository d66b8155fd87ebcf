import { z } from 'zod';

import { type Amount, toAmount } from '~/domain/amounts';
import { toIsoDate } from '~/domain/dates';
import {
  accrualRateSchema,
  closeDayOfMonthSchema,
  dateSchema,
  periodDaysSchema,
  vacationPerPeriodSchema,
} from '~/domain/input';
import type { PayRuleFields } from '~/domain/ledger';
import { MAX_CLOSE_DAY_OF_MONTH, MIN_DAY } from '~/domain/limits';

const DEFAULT_PERIOD_DAYS = 28;

export const rateSchema = z.object({ accrualRate: accrualRateSchema });

export const vacationCreditSchema = z.object({ vacationPerPeriod: vacationPerPeriodSchema });

/** The other period type's fields are hidden and have no effect, so they never report an issue. */
export const payPeriodSchema = z.discriminatedUnion('periodType', [
  z.object({
    periodType: z.literal('monthly'),
    closeDayOfMonth: closeDayOfMonthSchema,
    periodDays: z.string().transform(() => null),
    periodAnchor: dateSchema.catch(toIsoDate(MIN_DAY)),
  }),
  z.object({
    periodType: z.literal('interval'),
    closeDayOfMonth: closeDayOfMonthSchema.catch(MAX_CLOSE_DAY_OF_MONTH),
    periodDays: periodDaysSchema,
    periodAnchor: dateSchema,
  }),
]);

export const payRulesSchema = rateSchema.and(payPeriodSchema).and(vacationCreditSchema);

/** The pay rules as typed. */
export type PayRuleValues = z.input<typeof payRulesSchema>;

export type PayPeriodFields = z.output<typeof payPeriodSchema>;

export function toPayRuleValues(
  fields: PayRuleFields,
  formatAmount: (amount: Amount) => string
): PayRuleValues {
  return {
    accrualRate: formatAmount(toAmount(fields.accrualRate)),
    vacationPerPeriod: formatAmount(toAmount(fields.vacationPerPeriod)),
    periodType: fields.periodType,
    closeDayOfMonth: String(fields.closeDayOfMonth),
    periodDays: String(fields.periodDays ?? DEFAULT_PERIOD_DAYS),
    periodAnchor: fields.periodAnchor,
  };
}
