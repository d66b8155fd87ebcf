import type { DayRange } from '~/domain/dates';
import { findClashes, listRangeEntries } from '~/domain/ledger';
import { type DayEntry, getEntryRange, toDayEntry } from '~/domain/planning/dayEntries';
import { diffEntries, type PlanResult } from '~/domain/planning/planResult';
import { trimEntry } from '~/domain/planning/trimEntry';
import { subtractRanges } from '~/domain/ranges';
import type { Account } from '~/types/records';

/** What `makeRoom` does to one clashing entry. */
export interface RoomEffect {
  entry: DayEntry;
  action: 'remove' | 'shorten' | 'split';
  remainingRanges: DayRange[];
}

/** Returns one effect for each entry that clashes with `draft`, in date order. */
export function describeRoom(account: Account, draft: DayEntry): RoomEffect[] {
  return findDraftClashes(account, draft).map((entry) => {
    const remainingRanges = subtractRanges(getEntryRange(entry), [getEntryRange(draft)]);
    return { entry, action: getAction(remainingRanges), remainingRanges };
  });
}

/** Returns the changes that save `draft` and remove its days from every clashing entry. */
export function makeRoom(account: Account, draft: DayEntry, createId: () => string): PlanResult {
  const clashes = findDraftClashes(account, draft);
  const remainders = clashes.flatMap((entry) => trimEntry(entry, [getEntryRange(draft)], createId));
  return diffEntries(clashes, [draft, ...remainders]);
}

function findDraftClashes(account: Account, draft: DayEntry): DayEntry[] {
  const entries = listRangeEntries(account);
  return findClashes(entries, getEntryRange(draft), draft.record.id).map(toDayEntry);
}

function getAction(remainingRanges: DayRange[]): RoomEffect['action'] {
  if (remainingRanges.length === 0) return 'remove';
  return remainingRanges.length === 1 ? 'shorten' : 'split';
}
