import { t } from './index';

import { getDayCount } from '~/domain/dates';
import type { LedgerRow } from '~/domain/ledger';
import type { Formatter } from '~/services/locale/formatter';

export function getRowReason(row: LedgerRow): string {
  return row.reason === 'adjustment' ? row.note : t(`ledger.reasons.${row.reason}`);
}

/** Returns the row's dates and arithmetic, such as `26 Jan – 5 Feb · 11 days × 1`. */
export function getRowWorkings({ run, day, reason }: LedgerRow, format: Formatter): string {
  if (!run) {
    const date = format.formatDate(day);
    return reason === 'adjustment' ? t('ledger.workings.adjustment', { date }) : date;
  }
  const days = { range: format.formatDayRange(run), count: getDayCount(run) };
  return run.amountPerDay > 0
    ? t('ledger.workings.earned', { ...days, rate: format.formatExact(run.amountPerDay) })
    : t('ledger.workings.days', days);
}
