import sumBy from 'lodash/sumBy';

import { type DayRange, getDayCount } from '~/domain/dates';
import {
  type DatedBalance,
  findNegativeClose,
  findOverlaps,
  findTripWithoutLeave,
  type Ledger,
  listUnloggedGaps,
  type Overlap,
  type RangeEntry,
} from '~/domain/ledger';
import { type DifferingStatus, findUnresolvedCheck } from '~/domain/payslip/status';

/** Whatever makes the balances unreliable or needs a decision. Null or empty when it does not apply. */
export interface Attention {
  overlaps: Overlap[];
  gaps: DayRange[];
  unloggedDayCount: number;
  negativeDaysOffClose: DatedBalance | null;
  negativeVacationClose: DatedBalance | null;
  tripWithoutLeave: RangeEntry | null;
  unresolvedCheck: DifferingStatus | null;
}

export function getAttention(ledger: Ledger): Attention {
  const gaps = listUnloggedGaps(ledger);
  return {
    overlaps: findOverlaps(ledger.entries),
    gaps,
    unloggedDayCount: sumBy(gaps, getDayCount),
    negativeDaysOffClose: findNegativeClose(ledger, 'daysOff'),
    negativeVacationClose: findNegativeClose(ledger, 'vacation'),
    tripWithoutLeave: findTripWithoutLeave(ledger),
    unresolvedCheck: findUnresolvedCheck(ledger),
  };
}
