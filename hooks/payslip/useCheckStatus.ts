import { useMemo } from 'react';

import type { DayNumber } from '~/domain/dates';
import { findLastClosedDay } from '~/domain/payslip/comparison';
import { type CheckStatus, getCheckStatus } from '~/domain/payslip/status';
import { useLedger } from '~/hooks/useLedger';

export function useCheckStatus(closeDay: DayNumber): CheckStatus {
  const ledger = useLedger();
  return useMemo(() => getCheckStatus(ledger, closeDay), [ledger, closeDay]);
}

/** Returns the last close before today, or null when no period has closed since the opening. */
export function useLastClosedDay(): DayNumber | null {
  return findLastClosedDay(useLedger());
}
