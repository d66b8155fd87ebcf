import sumBy from 'lodash/sumBy';

import { type DayNumber, type DayRange, getDayCount } from '~/domain/dates';
import {
  BALANCE_KINDS,
  type BalanceKind,
  type DatedBalance,
  findNegativeClose,
  findOverlaps,
  findTripWithoutLeave,
  type Ledger,
  listUnloggedGaps,
  type Overlap,
  type RangeEntry,
} from '~/domain/ledger';
import { findLastClosedDay } from '~/domain/payslip/comparison';
import { findUnresolvedCheck } from '~/domain/payslip/status';

/** Whatever makes the balances unreliable. A field is null or empty when it does not apply. */
export interface Attention {
  overlaps: Overlap[];
  gaps: DayRange[];
  unloggedDayCount: number;
  /** For each balance, the first close from today on at which it is below zero. */
  negativeCloses: (DatedBalance & { kind: BalanceKind })[];
  tripWithoutLeave: RangeEntry | null;
  /** The close of an unresolved payslip check, except the last close, which Home always shows. */
  differingCloseDay: DayNumber | null;
}

export function getAttention(ledger: Ledger): Attention {
  const gaps = listUnloggedGaps(ledger);
  const lastTrip = findTripWithoutLeave(ledger);
  const differingCloseDay = findUnresolvedCheck(ledger)?.closeDay ?? null;
  return {
    overlaps: findOverlaps(ledger.entries),
    gaps,
    unloggedDayCount: sumBy(gaps, getDayCount),
    negativeCloses: BALANCE_KINDS.flatMap((kind) => {
      const close = findNegativeClose(ledger, kind);
      return close ? [{ ...close, kind }] : [];
    }),
    // After the trip has ended, the missing leave is among `gaps`.
    tripWithoutLeave: lastTrip && lastTrip.endDay >= ledger.today ? lastTrip : null,
    differingCloseDay: differingCloseDay === findLastClosedDay(ledger) ? null : differingCloseDay,
  };
}
