import { t } from './index';

import { type Amount, ONE_DAY, toAmount } from '~/domain/amounts';
import type { PayRuleFields } from '~/domain/ledger';
import { MAX_CLOSE_DAY_OF_MONTH } from '~/domain/limits';
import type { Formatter } from '~/services/locale/formatter';

/** Returns the `t` options for a plural text that shows an unrounded `{{amount}}` of days. */
export function toAmountOptions(
  amount: Amount,
  format: Formatter
): { count: number; amount: string } {
  return { count: amount / ONE_DAY, amount: format.formatExact(amount) };
}

/** `1.5 days off per day on board` */
export function describeRate(fields: PayRuleFields, format: Formatter): string {
  return t('setup.summary.rate', toAmountOptions(toAmount(fields.accrualRate), format));
}

/** `Monthly on the 25th`, `Every 28 days` */
export function describePayPeriod({ periodDays, closeDayOfMonth }: PayRuleFields): string {
  if (periodDays !== null) {
    return t('setup.summary.interval', { count: periodDays });
  }
  return closeDayOfMonth === MAX_CLOSE_DAY_OF_MONTH
    ? t('setup.summary.monthEnd')
    : t('setup.summary.monthly', { count: closeDayOfMonth, ordinal: true });
}

/** `2.08 vacation days per period` */
export function describeVacationCredit(fields: PayRuleFields, format: Formatter): string {
  const credit = toAmount(fields.vacationPerPeriod);
  return credit === 0
    ? t('setup.summary.noVacation')
    : t('setup.summary.vacation', toAmountOptions(credit, format));
}

/** `Rate 1.5 · Monthly on the 25th` */
export function describePayRules(fields: PayRuleFields, format: Formatter): string {
  return t('setup.summary.payRules', {
    rate: format.formatExact(toAmount(fields.accrualRate)),
    period: describePayPeriod(fields),
  });
}

/** The fields that cannot take focus, so that nothing scrolls their error into view. */
const PICKER_NAMES = [
  'countryCode',
  'regionCode',
  'timeZone',
  'openingSource',
  'payslipDate',
] as const;

/** Returns a footer message for the first picker in a form's `errors`, if there is one. */
export function describeBlocker(errors: object): string | undefined {
  const name = PICKER_NAMES.find((pickerName) => pickerName in errors);
  return name && t(`setup.blockers.${name}`);
}
