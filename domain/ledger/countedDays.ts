import { listGaps } from './days/segments';
import { sumVacationCredits } from './schedule/closes';
import type { Ledger } from './types';

import type { Amount } from '~/domain/amounts';
import { intersectRanges, type DayRange } from '~/domain/dates';

/** What saving an entry would mean for the opening of the ledger. */
export interface OpeningEffect {
  /** The entry's days that the opening payslip already includes: drawn, but not counted. */
  uncountedRange: DayRange | null;
  /** The vacation that closes would credit because the entry moves the opening day earlier. */
  addedVacation: Amount;
}

/** For a cash-out or an adjustment, `range` is its one day. */
export function getOpeningEffect(ledger: Ledger, range: DayRange): OpeningEffect {
  const throughOpening = { startDay: range.startDay, endDay: ledger.openingDay };
  return ledger.account.profile.openingFromPayslip
    ? { uncountedRange: intersectRanges(range, throughOpening), addedVacation: 0 }
    : { uncountedRange: null, addedVacation: sumVacationCredits(ledger.schedule, throughOpening) };
}

/**
 * Returns the runs of counted days without a trip, leave or activity: from the opening payslip or
 * else the first logged day, through today or the last logged day, whichever is later.
 * With `withinRange`, the gaps are clipped to it.
 */
export function listUnloggedGaps(
  { account, openingDay, segments, today }: Ledger,
  withinRange: DayRange = { startDay: -Infinity, endDay: Infinity }
): DayRange[] {
  const firstLoggedDay = segments[0]?.startDay ?? Infinity;
  const startDay = account.profile.openingFromPayslip ? openingDay + 1 : firstLoggedDay;
  const endDay = Math.max(today, segments[segments.length - 1]?.endDay ?? today);
  const range = intersectRanges({ startDay, endDay }, withinRange);
  return range ? listGaps(segments, range) : [];
}
