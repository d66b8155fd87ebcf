import { toDecimalString } from '~/domain/amounts';
import { toIsoDate } from '~/domain/dates';
import { getBalance, getSafeCashOut, type Ledger, type LedgerRow } from '~/domain/ledger';
import { getRowReason } from '~/locales/ledgerText';

interface ReportRow extends Pick<LedgerRow, 'balance' | 'sourceType' | 'sourceId'> {
  date: string;
  amount: string;
  reason: string;
  runningBalance: string;
}

/** A ledger with ISO dates and unrounded decimal strings. */
export interface LedgerReport {
  daysOff: string;
  vacation: string;
  safeCashOut: string;
  nextCloseDate: string;
  ledger: ReportRow[];
}

export function createLedgerReport(ledger: Ledger): LedgerReport {
  return {
    daysOff: toDecimalString(getBalance(ledger, 'daysOff', ledger.today)),
    vacation: toDecimalString(getBalance(ledger, 'vacation', ledger.today)),
    safeCashOut: toDecimalString(getSafeCashOut(ledger).amount),
    nextCloseDate: toIsoDate(ledger.nextCloseDay),
    ledger: ledger.rows.map((row) => ({
      date: toIsoDate(row.day),
      balance: row.balance,
      amount: toDecimalString(row.amount),
      reason: getRowReason(row),
      sourceType: row.sourceType,
      sourceId: row.sourceId,
      runningBalance: toDecimalString(row.runningBalance),
    })),
  };
}
