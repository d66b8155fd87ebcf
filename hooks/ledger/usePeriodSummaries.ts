import { useMemo } from 'react';

import {
  BALANCE_KINDS,
  summarizePeriod,
  type BalanceKind,
  type LedgerFilter,
  type PeriodSummary,
} from '~/domain/ledger';
import { useLedger } from '~/hooks/useLedger';

export type BalanceSummary = PeriodSummary & { balance: BalanceKind };

/** Returns a summary for each balance in the filter. All periods means from the opening to today. */
export function usePeriodSummaries({ balance, period }: LedgerFilter): BalanceSummary[] {
  const ledger = useLedger();
  return useMemo(() => {
    const { openingDay, today } = ledger;
    const range = period ?? { startDay: openingDay, endDay: Math.max(openingDay, today) };
    const balances = balance === 'both' ? BALANCE_KINDS : [balance];
    return balances.map((kind) => ({ balance: kind, ...summarizePeriod(ledger, kind, range) }));
  }, [ledger, balance, period]);
}
