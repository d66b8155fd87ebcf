import type { RangeEntry } from './days/entries';
import type { DaySegment } from './days/segments';
import type { PaySchedule } from './schedule/payRules';

import type { Amount } from '~/domain/amounts';
import type { DayNumber, DayRange } from '~/domain/dates';
import type { Account, Activity, Adjustment } from '~/types/records';

export type BalanceKind = Adjustment['balance'];

export type SourceType =
  'opening' | 'trip' | 'leave' | 'activity' | 'adjustment' | 'cashOut' | 'periodCredit';

export type RowReason =
  | 'opening'
  | 'onBoard'
  | 'homeLeave'
  | 'vacation'
  | Activity['kind']
  | 'adjustment'
  | 'cashOut'
  | 'periodCredit';

/** Consecutive counted days that each change the balance by `amountPerDay`. */
export interface DayRun extends DayRange {
  amountPerDay: Amount;
}

/** One change to one balance. */
export interface BalanceChange {
  /** For a run, its last day. */
  day: DayNumber;
  balance: BalanceKind;
  amount: Amount;
  reason: RowReason;
  /** The record's note, or an adjustment's own reason. */
  note: string;
  sourceType: SourceType;
  /** Null for opening rows and period credits. */
  sourceId: string | null;
  run: DayRun | null;
}

export interface LedgerRow extends BalanceChange {
  runningBalance: Amount;
  isPlanned: boolean;
}

export interface DatedBalance {
  day: DayNumber;
  balance: Amount;
}

/** Everything derived from one account on one date. All lists are oldest first. */
export interface Ledger {
  account: Account;
  today: DayNumber;
  /** The opening balances are those at the end of this day. Only later days are counted. */
  openingDay: DayNumber;
  nextCloseDay: DayNumber;
  /** The first close on or after both today and the last entry. */
  horizonDay: DayNumber;
  schedule: PaySchedule;
  entries: readonly RangeEntry[];
  /** Every classified day, including those on or before `openingDay`. */
  segments: readonly DaySegment[];
  rows: readonly LedgerRow[];
  rowsByBalance: Record<BalanceKind, readonly LedgerRow[]>;
}
