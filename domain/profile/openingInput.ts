import clamp from 'lodash/clamp';
import { z } from 'zod';

import { type Amount, toAmount } from '~/domain/amounts';
import { type DayNumber, getDayInTimeZone, toDayNumber, toIsoDate } from '~/domain/dates';
import { dateSchema, optionalAmountSchema, withErrorCode } from '~/domain/input';
import { getPreviousClose, type PaySchedule } from '~/domain/ledger';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import type { Profile } from '~/types/records';

export type OpeningSource = 'payslip' | 'firstEntry';

/** The opening balances as typed. */
export interface OpeningValues {
  openingDaysOff: string;
  openingVacation: string;
  /** Null until the user chooses. */
  openingSource: OpeningSource | null;
  /** Null stands for the last close, so that it follows an edit of the pay period. */
  payslipDate: string | null;
}

export type OpeningFields = Pick<
  Profile,
  'openingDaysOff' | 'openingVacation' | 'openingDate' | 'openingFromPayslip'
>;

export interface OpeningContext {
  schedule: PaySchedule;
  today: DayNumber;
  /** The `openingDate` of balances that are not from a payslip. */
  setupDay: DayNumber;
}

const balanceSchema = optionalAmountSchema.transform((balance) => balance ?? '0');

/** Today's close has no payslip yet, so the default is the last close before today. */
export function getPayslipDate(
  payslipDate: OpeningValues['payslipDate'],
  { schedule, today }: OpeningContext
): string {
  return payslipDate ?? toIsoDate(getPreviousClose(schedule, today));
}

export function createOpeningSchema(
  context: OpeningContext
): z.ZodType<OpeningFields, OpeningValues> {
  const payslipDateSchema = dateSchema.refine(
    (date) => toDayNumber(date) <= context.today,
    withErrorCode('payslipDateInFuture')
  );
  const balances = { openingDaysOff: balanceSchema, openingVacation: balanceSchema };

  return z
    .discriminatedUnion('openingSource', [
      z.object({
        ...balances,
        openingSource: z.literal('payslip'),
        payslipDate: payslipDateSchema.nullable(),
      }),
      z.object({
        ...balances,
        openingSource: z.literal(['firstEntry', null]),
        payslipDate: z.string().nullable(),
      }),
    ])
    .refine((values) => values.openingSource !== null || areBalancesZero(values), {
      path: ['openingSource'],
      ...withErrorCode('openingSourceRequired'),
    })
    .transform(({ openingDaysOff, openingVacation, openingSource, payslipDate }) => ({
      openingDaysOff,
      openingVacation,
      openingFromPayslip: openingSource === 'payslip',
      openingDate:
        openingSource === 'payslip'
          ? getPayslipDate(payslipDate, context)
          : toIsoDate(context.setupDay),
    }));
}

export function toOpeningValues(
  profile: Profile,
  formatAmount: (amount: Amount) => string
): OpeningValues {
  return {
    openingDaysOff: formatAmount(toAmount(profile.openingDaysOff)),
    openingVacation: formatAmount(toAmount(profile.openingVacation)),
    openingSource: getOpeningSource(profile),
    payslipDate: profile.openingFromPayslip ? profile.openingDate : null,
  };
}

/** A payslip date replaces the setup day in `openingDate`; `createdAt` still has it. */
export function getSetupDay(profile: Profile, timeZone: string): DayNumber {
  return profile.openingFromPayslip
    ? clamp(getDayInTimeZone(Date.parse(profile.createdAt), timeZone), MIN_DAY, MAX_DAY)
    : toDayNumber(profile.openingDate);
}

/** Zero balances need no choice, so the user may never have made one. */
function getOpeningSource(profile: Profile): OpeningSource | null {
  if (profile.openingFromPayslip) {
    return 'payslip';
  }
  return areBalancesZero(profile) ? null : 'firstEntry';
}

function areBalancesZero(balances: Pick<Profile, 'openingDaysOff' | 'openingVacation'>): boolean {
  return toAmount(balances.openingDaysOff) === 0 && toAmount(balances.openingVacation) === 0;
}
