import { useFileExport } from './useFileExport';

import { filterLedgerRows, type LedgerFilter } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { buildLedgerCsv } from '~/services/export/ledgerCsv';

export interface LedgerExport {
  isExporting: boolean;
  /** Shares the rows that match `filter` as CSV, oldest first. */
  exportLedger(filter: LedgerFilter): Promise<void>;
}

export function useLedgerExport(): LedgerExport {
  const ledger = useLedger();
  const { decimalSeparator } = useFormat().locale;
  const { isExporting, exportFile } = useFileExport('ledger');
  return {
    isExporting,
    exportLedger: (filter) =>
      exportFile(() => buildLedgerCsv(filterLedgerRows(ledger, filter), decimalSeparator)),
  };
}
