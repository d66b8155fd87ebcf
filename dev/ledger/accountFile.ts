import get from 'lodash/get';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { toDayNumber, type DayNumber } from '~/domain/dates';
import { ACTIVITY_EFFECTS, ACTIVITY_KINDS, LEAVE_KINDS } from '~/domain/editing/schemas';
import {
  accrualRateSchema,
  adjustmentAmountSchema,
  cashOutDaysSchema,
  checkDateRange,
  checkTravelDays,
  dateSchema,
  signedAmountSchema,
  vacationPerPeriodSchema,
} from '~/domain/input';
import { BALANCE_KINDS, type PayRuleFields } from '~/domain/ledger';
import {
  MAX_CLOSE_DAY_OF_MONTH,
  MAX_PERIOD_DAYS,
  MAX_TRAVEL_DAYS,
  MIN_PERIOD_DAYS,
} from '~/domain/limits';
import type { Account } from '~/types/records';

// These schemas check the fields that the ledger reads. The other fields pass through unchecked.

const recordSchema = z.looseObject({ id: z.string(), deleted: z.boolean().default(false) });
const noteSchema = z.string().default('');
const rangeShape = { startDate: dateSchema, endDate: dateSchema, note: noteSchema };
const travelDaysSchema = z.int().min(0).max(MAX_TRAVEL_DAYS);
const payRulesShape = {
  accrualRate: accrualRateSchema,
  vacationPerPeriod: vacationPerPeriodSchema,
  periodType: z.enum(['monthly', 'interval']),
  periodDays: z.int().min(MIN_PERIOD_DAYS).max(MAX_PERIOD_DAYS).nullable(),
  periodAnchor: dateSchema,
  closeDayOfMonth: z.int().min(1).max(MAX_CLOSE_DAY_OF_MONTH),
};

function checkPeriodDays(rules: PayRuleFields, context: z.RefinementCtx): void {
  if (rules.periodType === 'interval' && rules.periodDays === null) {
    const message = 'must not be null when periodType is "interval"';
    context.addIssue({ code: 'custom', path: ['periodDays'], message });
  }
}

function createListSchema(schema: z.ZodType<{ deleted: boolean }>): z.ZodType {
  return z
    .array(schema)
    .default([])
    .transform((records) => records.filter((record) => !record.deleted));
}

const accountFileSchema = z.object({
  today: dateSchema,
  account: z.object({
    profile: z
      .looseObject({
        ...payRulesShape,
        openingDaysOff: signedAmountSchema,
        openingVacation: signedAmountSchema,
        openingDate: dateSchema,
        openingFromPayslip: z.boolean(),
      })
      .superRefine(checkPeriodDays),
    trips: createListSchema(
      recordSchema
        .extend({
          ...rangeShape,
          travelOutDays: travelDaysSchema,
          travelBackDays: travelDaysSchema,
        })
        .superRefine(checkDateRange)
        .superRefine(checkTravelDays)
    ),
    leaves: createListSchema(
      recordSchema.extend({ ...rangeShape, kind: z.enum(LEAVE_KINDS) }).superRefine(checkDateRange)
    ),
    activities: createListSchema(
      recordSchema
        .extend({
          ...rangeShape,
          kind: z.enum(ACTIVITY_KINDS),
          effect: z.enum(ACTIVITY_EFFECTS),
        })
        .superRefine(checkDateRange)
    ),
    cashOuts: createListSchema(
      recordSchema.extend({ date: dateSchema, days: cashOutDaysSchema, note: noteSchema })
    ),
    adjustments: createListSchema(
      recordSchema.extend({
        date: dateSchema,
        balance: z.enum(BALANCE_KINDS),
        amount: adjustmentAmountSchema,
        reason: z.string(),
      })
    ),
    payRuleChanges: createListSchema(
      recordSchema
        .extend({
          ...payRulesShape,
          effectiveDate: dateSchema,
          updatedAt: z.iso.datetime({ offset: true }),
        })
        .superRefine(checkPeriodDays)
    ),
    events: createListSchema(recordSchema),
    payslipChecks: createListSchema(recordSchema),
  }),
});

/** Parses `{ today, account }` and drops tombstones. The error names every invalid field. */
export function parseAccountFile(text: string): { account: Account; today: DayNumber } {
  const content: unknown = JSON.parse(text);
  const result = accountFileSchema.safeParse(content);
  if (!result.success) {
    const issues = uniqBy(result.error.issues, (issue) => issue.path.join('.'));
    throw new Error(issues.map((issue) => describeIssue(issue, content)).join('; '));
  }
  return { account: result.data.account as Account, today: toDayNumber(result.data.today) };
}

function describeIssue({ path, message }: z.core.$ZodIssue, content: unknown): string {
  if (path.length === 0) {
    return message;
  }
  const value = JSON.stringify(get(content, path)) ?? 'missing';
  const cause = message === 'dateInvalid' ? 'expected a date as YYYY-MM-DD' : message;
  return `${z.core.toDotPath(path)} is ${truncate(value, { length: 60 })}: ${cause}`;
}
