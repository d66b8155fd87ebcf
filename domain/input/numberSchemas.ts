import { z } from 'zod';

import { withErrorCode } from './errorCodes';
import { parseAmountInput } from './parseAmountInput';

import { HALF_DAY, ONE_DAY, toDecimalString, type Amount } from '~/domain/amounts';
import {
  MAX_ACCRUAL_RATE,
  MAX_CLOSE_DAY_OF_MONTH,
  MAX_PERIOD_DAYS,
  MIN_PERIOD_DAYS,
} from '~/domain/limits';

// Each schema takes typed text. An amount schema returns the decimal string that a record stores.

const typedAmountSchema = z.string().transform((text, context): Amount => {
  const result = parseAmountInput(text);
  if (result.isValid) {
    return result.amount;
  }
  context.addIssue({ code: 'custom', message: result.errorCode });
  return z.NEVER;
});

/** A balance: positive, negative or zero. */
export const signedAmountSchema = typedAmountSchema.transform(toDecimalString);

/** A balance that may be left blank, which gives null. */
export const optionalAmountSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : text))
  .pipe(signedAmountSchema.nullable());

export const accrualRateSchema = typedAmountSchema
  .refine((rate) => rate >= 0 && rate <= MAX_ACCRUAL_RATE, withErrorCode('accrualRateOutOfRange'))
  .transform(toDecimalString);

export const vacationPerPeriodSchema = typedAmountSchema
  .refine((amount) => amount >= 0, withErrorCode('numberNegative'))
  .transform(toDecimalString);

export const cashOutDaysSchema = typedAmountSchema
  .refine((amount) => amount > 0, withErrorCode('numberNotPositive'))
  .refine((amount) => amount % HALF_DAY === 0, withErrorCode('numberNotHalfStep'))
  .transform(toDecimalString);

export const adjustmentAmountSchema = typedAmountSchema
  .refine((amount) => amount !== 0, withErrorCode('numberZero'))
  .transform(toDecimalString);

/** Returns a schema for a whole number from `min` to `max`. `rangeErrorCode` reports any other. */
export function createIntegerSchema(
  min: number,
  max: number,
  rangeErrorCode: string
): z.ZodType<number, string> {
  return typedAmountSchema
    .refine((amount) => amount % ONE_DAY === 0, withErrorCode('numberNotInteger'))
    .transform((amount) => amount / ONE_DAY)
    .refine((integer) => integer >= min && integer <= max, { error: rangeErrorCode });
}

export const periodDaysSchema = createIntegerSchema(
  MIN_PERIOD_DAYS,
  MAX_PERIOD_DAYS,
  'periodDaysOutOfRange'
);

export const closeDayOfMonthSchema = createIntegerSchema(
  1,
  MAX_CLOSE_DAY_OF_MONTH,
  'closeDayOutOfRange'
);
