import sumBy from 'lodash/sumBy';

import type { EntryRecordType } from './schemas';

import { type Amount, isDisplayedNegative } from '~/domain/amounts';
import { type DayRange, getRecordRange, toDayNumber } from '~/domain/dates';
import {
  buildLedger,
  type DatedBalance,
  findNegativeClose,
  getAffectedBalance,
  getBalance,
  type Ledger,
  type SafeCashOut,
} from '~/domain/ledger';
import type { DayEntry } from '~/domain/planning/dayEntries';
import { describeRoom, makeRoom, type RoomEffect } from '~/domain/planning/makeRoom';
import { type OpeningPreview, previewOpening } from '~/domain/planning/previewOpening';
import { applyChanges } from '~/domain/recordChanges';
import type { RecordChange } from '~/types/records';

export type EntryDraft = RecordChange<EntryRecordType>;

/** What saving one record would do to the balance that it affects. */
export interface EntryPreview {
  /** The ledger with the record saved. */
  ledger: Ledger;
  /** The sum of the record's own ledger rows. */
  change: Amount;
  /** The balance on the record's last day, or on the opening day if that is later. */
  result: DatedBalance;
  /** The first close below zero from today or the record's first day, whichever is later. */
  negativeClose: DatedBalance | null;
  opening: OpeningPreview;
}

export interface RangePreview {
  /** Empty when the draft clashes with nothing. */
  roomEffects: RoomEffect[];
  /** Assumes that room is made. Null when that is impossible. */
  entry: EntryPreview | null;
  /** What saving changes the days off by in the end, including the days that making room removes. */
  netDaysOffChange: Amount;
}

/** `changes` must include `draft`. */
export function previewEntry(
  ledger: Ledger,
  draft: EntryDraft,
  changes: RecordChange[] = [draft]
): EntryPreview {
  const balance = getAffectedBalance(draft);
  const range = getDraftRange(draft);
  const preview = buildLedger(applyChanges(ledger.account, changes), ledger.today);
  const ownRows = preview.rowsByBalance[balance].filter((row) => row.sourceId === draft.record.id);
  const resultDay = Math.max(range.endDay, preview.openingDay);
  return {
    ledger: preview,
    change: sumBy(ownRows, 'amount'),
    result: { day: resultDay, balance: getBalance(preview, balance, resultDay) },
    negativeClose: findNegativeClose(preview, balance, Math.max(ledger.today, range.startDay)),
    opening: previewOpening(ledger, preview, range),
  };
}

export function previewRangeEntry(ledger: Ledger, draft: DayEntry): RangePreview {
  const roomEffects = describeRoom(ledger.account, draft);
  const entry =
    roomEffects.length === 0 ? previewEntry(ledger, draft) : previewWithRoom(ledger, draft);
  const netDaysOffChange = entry ? getFinalDaysOff(entry.ledger) - getFinalDaysOff(ledger) : 0;
  return { roomEffects, entry, netDaysOffChange };
}

function previewWithRoom(ledger: Ledger, draft: DayEntry): EntryPreview | null {
  let idCount = 0;
  const plan = makeRoom(ledger.account, draft, () => `preview-${++idCount}`);
  return plan.status === 'ready' ? previewEntry(ledger, draft, plan.changes) : null;
}

function getFinalDaysOff(ledger: Ledger): Amount {
  return getBalance(ledger, 'daysOff', ledger.horizonDay);
}

export type CashOutRisk =
  /** The amount is above the safe figure. `day` is the close or the date that limits it. */
  | ({ type: 'excess' } & DatedBalance)
  /** `amount` is safe, but the balance is below zero on `day`, between two closes. */
  | ({ type: 'dip'; amount: Amount } & DatedBalance);

/** Without a `preview`, because no valid amount is typed, it assesses the whole safe figure. */
export function findCashOutRisk(
  safe: SafeCashOut,
  preview: EntryPreview | null
): CashOutRisk | null {
  if (!preview) {
    return safe.dip && { type: 'dip', amount: safe.amount, ...safe.dip };
  }
  const amount = -preview.change;
  if (amount > safe.amount) {
    const day = safe.limitingCloseDay ?? Math.max(preview.result.day, preview.ledger.today);
    return { type: 'excess', day, balance: getBalance(preview.ledger, 'daysOff', day) };
  }
  const { day, balance } = safe.lowestBalance;
  return amount > 0 && isDisplayedNegative(balance - amount)
    ? { type: 'dip', amount, day, balance: balance - amount }
    : null;
}

function getDraftRange({ record }: EntryDraft): DayRange {
  if ('date' in record) {
    const day = toDayNumber(record.date);
    return { startDay: day, endDay: day };
  }
  return getRecordRange(record);
}
