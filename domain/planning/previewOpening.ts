import type { DayNumber, DayRange } from '~/domain/dates';
import { getOpeningEffect, type Ledger, type OpeningEffect } from '~/domain/ledger';

export interface OpeningPreview extends OpeningEffect {
  /** The opening day before the change. */
  day: DayNumber;
  /** False when none of the changed days counts towards a balance. */
  isCounted: boolean;
}

/** Relates the changed days in `range` to the opening. `after` is the ledger with the change. */
export function previewOpening(before: Ledger, after: Ledger, range: DayRange): OpeningPreview {
  return {
    ...getOpeningEffect(before, range),
    day: before.openingDay,
    isCounted: range.endDay > after.openingDay,
  };
}
