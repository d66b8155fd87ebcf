import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';

import { type DayNumber, toDayNumber } from '~/domain/dates';
import {
  type BalanceKind,
  getAffectedBalance,
  type Ledger,
  type RangeEntry,
} from '~/domain/ledger';
import { getCountedPeriod } from '~/domain/payslip/causeCandidates';
import {
  type BalanceComparison,
  comparePayslip,
  findPayslipCheck,
  listDifferences,
  listPayslipChecks,
} from '~/domain/payslip/comparison';
import type { PayslipCheck } from '~/types/records';

/** A record that counts towards a checked balance and was saved after the check. */
export interface LaterEdit {
  recordType: RangeEntry['recordType'] | 'cashOut' | 'adjustment' | 'payRuleChange';
  id: string;
  /** The first day that the record affects. */
  day: DayNumber;
  updatedAt: string;
}

export interface DifferingStatus {
  state: 'differs';
  closeDay: DayNumber;
  check: PayslipCheck;
  differences: BalanceComparison[];
  laterEdit: LaterEdit | null;
}

export type CheckStatus =
  | { state: 'beforeOpening' | 'notClosed' | 'unchecked'; closeDay: DayNumber }
  | { state: 'matches'; closeDay: DayNumber; check: PayslipCheck }
  | DifferingStatus;

/** Returns the most recently saved record that counts towards `balance` by `closeDay`. */
type FindLatestEdit = (balance: BalanceKind, closeDay: DayNumber) => LaterEdit | undefined;

/** A check stores only the payslip's figures, so its status follows every edit and deletion. */
export function getCheckStatus(ledger: Ledger, closeDay: DayNumber): CheckStatus {
  if (closeDay <= ledger.openingDay) return { state: 'beforeOpening', closeDay };
  const check = findPayslipCheck(ledger, closeDay);
  if (!check) return { state: closeDay > ledger.today ? 'notClosed' : 'unchecked', closeDay };
  return compareCheck(ledger, check, createEditFinder(ledger));
}

/**
 * Returns the oldest differing check that is still unresolved. A later match of the same balance
 * resolves a difference (payroll caught up), unless the period itself was edited after its check.
 */
export function findUnresolvedCheck(ledger: Ledger): DifferingStatus | null {
  const checks = listPayslipChecks(ledger);
  const matches = checks
    .flatMap((check) => comparePayslip(ledger, check))
    .filter(({ difference }) => difference === 0);
  const hasLaterMatch = ({ balance, closeDay }: BalanceComparison): boolean =>
    matches.some((match) => match.balance === balance && match.closeDay > closeDay);

  const findLatestEdit = createEditFinder(ledger);
  for (const check of checks) {
    const status = compareCheck(ledger, check, findLatestEdit);
    if (status.state !== 'differs') continue;
    if (!status.differences.every(hasLaterMatch) || isPeriodEdited(ledger, status)) return status;
  }
  return null;
}

function compareCheck(
  ledger: Ledger,
  check: PayslipCheck,
  findLatestEdit: FindLatestEdit
): CheckStatus {
  const closeDay = toDayNumber(check.closeDate);
  const differences = listDifferences(ledger, check);
  if (differences.length === 0) return { state: 'matches', closeDay, check };
  const laterEdits = differences
    .flatMap(({ balance }) => findLatestEdit(balance, closeDay) ?? [])
    .filter((edit) => getEditTime(edit) > getEditTime(check));
  const laterEdit = maxBy(laterEdits, getEditTime) ?? null;
  return { state: 'differs', closeDay, check, differences, laterEdit };
}

/** Lists and sorts each balance's records once, however many checks are compared. */
function createEditFinder(ledger: Ledger): FindLatestEdit {
  const listLatestFirst = memoize((balance: BalanceKind) =>
    orderBy(listBalanceRecords(ledger, balance), getEditTime, 'desc')
  );
  return (balance, closeDay) => listLatestFirst(balance).find((edit) => edit.day <= closeDay);
}

function isPeriodEdited(ledger: Ledger, { closeDay, laterEdit }: DifferingStatus): boolean {
  return laterEdit !== null && laterEdit.day >= getCountedPeriod(ledger, closeDay).startDay;
}

function getEditTime({ updatedAt }: { updatedAt: string }): number {
  return Date.parse(updatedAt);
}

function listBalanceRecords({ account, entries }: Ledger, balance: BalanceKind): LaterEdit[] {
  const toEdit = (
    recordType: LaterEdit['recordType'],
    { id, updatedAt }: { id: string; updatedAt: string },
    date: string
  ): LaterEdit => ({ recordType, id, updatedAt, day: toDayNumber(date) });

  return [
    ...entries
      .filter((entry) => getAffectedBalance(entry) === balance)
      .map(({ recordType, record }) => toEdit(recordType, record, record.startDate)),
    ...(balance === 'daysOff' ? account.cashOuts : []).map((cashOut) =>
      toEdit('cashOut', cashOut, cashOut.date)
    ),
    ...account.adjustments
      .filter((adjustment) => adjustment.balance === balance)
      .map((adjustment) => toEdit('adjustment', adjustment, adjustment.date)),
    ...account.payRuleChanges.map((change) =>
      toEdit('payRuleChange', change, change.effectiveDate)
    ),
  ];
}
