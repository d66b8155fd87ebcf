import upperFirst from 'lodash/upperFirst';

import type { DayNumber } from '~/domain/dates';
import { getPayRules } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';

/** Within this many days of today, a month's name is unambiguous without its year. */
const MAX_MONTH_NAME_AGE_DAYS = 300;

/** Returns "February payslip" for a recent monthly period, else "25 Feb payslip". */
export function usePayslipName(closeDay: DayNumber): string {
  const { schedule, today } = useLedger();
  const { formatDate, formatMonth } = useFormat();
  const isMonthly = getPayRules(schedule, closeDay).fields.periodType === 'monthly';
  const isRecent = Math.abs(today - closeDay) <= MAX_MONTH_NAME_AGE_DAYS;
  return t('payslip.name', {
    period: isMonthly && isRecent ? upperFirst(formatMonth(closeDay)) : formatDate(closeDay),
  });
}
