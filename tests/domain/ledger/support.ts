import { toDecimalString } from '~/domain/amounts';
import { toDayNumber, toIsoDate, type DayRange } from '~/domain/dates';
import {
  buildLedger,
  getBalance,
  type BalanceKind,
  type Ledger,
  type LedgerRow,
} from '~/domain/ledger';
import { buildAccount } from '~/tests/support/builders';

export function buildTestLedger(today: string, overrides: Parameters<typeof buildAccount>[0] = {}) {
  return buildLedger(buildAccount(overrides), toDayNumber(today));
}

/** Returns the balance on `date`, or today, as a decimal string. */
export function readBalance(ledger: Ledger, balance: BalanceKind, date?: string) {
  return toDecimalString(getBalance(ledger, balance, date ? toDayNumber(date) : ledger.today));
}

/** Returns each row as `date reason amount = running balance`. */
export function formatRows(rows: readonly LedgerRow[]) {
  return rows.map(
    (row) =>
      `${toIsoDate(row.day)} ${row.reason} ${toDecimalString(row.amount)} = ${toDecimalString(row.runningBalance)}`
  );
}

export function parseRange(startDate: string, endDate: string): DayRange {
  return { startDay: toDayNumber(startDate), endDay: toDayNumber(endDate) };
}

export function formatRange(range: DayRange) {
  return `${toIsoDate(range.startDay)}..${toIsoDate(range.endDay)}`;
}
