import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { type Amount, DISPLAY_DECIMAL_COUNT, roundAmount, toAmount } from '~/domain/amounts';
import { type DayNumber, toDayNumber, toIsoDate } from '~/domain/dates';
import {
  BALANCE_KINDS,
  type BalanceKind,
  getBalance,
  getPreviousClose,
  type Ledger,
} from '~/domain/ledger';
import type { PayslipCheck } from '~/types/records';

export type PayslipFigures = Pick<PayslipCheck, 'closeDate' | 'daysOff' | 'vacation'>;

export interface BalanceComparison {
  balance: BalanceKind;
  closeDay: DayNumber;
  payslipAmount: Amount;
  ledgerAmount: Amount;
  /** Payslip minus ledger, each rounded to 2 decimals. Zero is a match. */
  difference: Amount;
}

/** Compares each balance that `figures` gives with the ledger at the close. */
export function comparePayslip(ledger: Ledger, figures: PayslipFigures): BalanceComparison[] {
  const closeDay = toDayNumber(figures.closeDate);
  return BALANCE_KINDS.flatMap((balance) => {
    const figure = figures[balance];
    if (figure === null) return [];
    const payslipAmount = toAmount(figure);
    const ledgerAmount = getBalance(ledger, balance, closeDay);
    const difference = getDifference(payslipAmount, ledgerAmount);
    return [{ balance, closeDay, payslipAmount, ledgerAmount, difference }];
  });
}

export function listDifferences(ledger: Ledger, figures: PayslipFigures): BalanceComparison[] {
  return comparePayslip(ledger, figures).filter((comparison) => comparison.difference !== 0);
}

/** Returns the amount of an adjustment on the close that makes the ledger match the payslip. */
export function getAdjustmentAmount(comparison: BalanceComparison): Amount {
  const { payslipAmount, ledgerAmount, difference } = comparison;
  // A half hundredth rounds away from zero, so it rounds the other way once the sign changes.
  const isRoundedAmountEnough = getDifference(payslipAmount, ledgerAmount + difference) === 0;
  return isRoundedAmountEnough ? difference : payslipAmount - ledgerAmount;
}

/** Two devices can each save a check for one close. The later one applies. */
export function findPayslipCheck(ledger: Ledger, closeDay: DayNumber): PayslipCheck | null {
  return findLatestCheck(listChecksForClose(ledger, closeDay));
}

export function listChecksForClose(ledger: Ledger, closeDay: DayNumber): PayslipCheck[] {
  const closeDate = toIsoDate(closeDay);
  return ledger.account.payslipChecks.filter((check) => check.closeDate === closeDate);
}

/** Returns the check that applies to each checked close after the opening day, oldest first. */
export function listPayslipChecks(ledger: Ledger): PayslipCheck[] {
  const checksByDate = groupBy(ledger.account.payslipChecks, 'closeDate');
  const openingDate = toIsoDate(ledger.openingDay);
  return Object.keys(checksByDate)
    .filter((closeDate) => closeDate > openingDate)
    .sort()
    .flatMap((closeDate) => findLatestCheck(checksByDate[closeDate]!) ?? []);
}

/** Returns the last close before today, or null when the ledger opens on or after it. */
export function findLastClosedDay(ledger: Ledger): DayNumber | null {
  const closeDay = getPreviousClose(ledger.schedule, ledger.today);
  return closeDay > ledger.openingDay ? closeDay : null;
}

function findLatestCheck(checks: PayslipCheck[]): PayslipCheck | null {
  return maxBy(checks, (check) => Date.parse(check.updatedAt)) ?? null;
}

function getDifference(payslipAmount: Amount, ledgerAmount: Amount): Amount {
  return (
    roundAmount(payslipAmount, DISPLAY_DECIMAL_COUNT) -
    roundAmount(ledgerAmount, DISPLAY_DECIMAL_COUNT)
  );
}
