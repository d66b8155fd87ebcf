import { useMemo, useState } from 'react';

import type { LedgerFilterState } from './useLedgerFilter';

import { listLinesWithHeadings, listPeriodLines, type LedgerListItem } from '~/domain/ledger';
import { useLedger } from '~/hooks/useLedger';

interface LedgerList {
  items: LedgerListItem[];
  /** The future periods that are left out of `items`, so that a long plan does not bury today. */
  collapsedPeriodCount: number;
  expandPeriods(): void;
}

export function useLedgerList({ balance, period, periods }: LedgerFilterState): LedgerList {
  const ledger = useLedger();
  const [isExpanded, setIsExpanded] = useState(false);

  const list = useMemo(() => {
    if (period) {
      return { items: listPeriodLines(ledger, balance, period), collapsedPeriodCount: 0 };
    }
    const listedPeriods = periods.filter(({ startDay }) => isExpanded || startDay <= ledger.today);
    return {
      items: listLinesWithHeadings(ledger, balance, listedPeriods),
      collapsedPeriodCount: periods.length - listedPeriods.length,
    };
  }, [ledger, balance, period, periods, isExpanded]);

  return { ...list, expandPeriods: () => setIsExpanded(true) };
}
