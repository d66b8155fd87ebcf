import { useFileExport } from './useFileExport';

import { useOptionalAccount } from '~/hooks/useAccount';
import { useToday } from '~/hooks/useToday';
import { buildRecordsJson } from '~/services/export/recordsJson';

export interface RecordsExport {
  /** False when the device holds no account. */
  canExport: boolean;
  isExporting: boolean;
  exportRecords(): Promise<void>;
}

/** Builds no ledger, so it also works for a deleted account and after a rendering error. */
export function useRecordsExport(): RecordsExport {
  const account = useOptionalAccount();
  const today = useToday();
  const { isExporting, exportFile } = useFileExport('records');
  return {
    canExport: account !== null,
    isExporting,
    async exportRecords() {
      if (account) await exportFile(() => buildRecordsJson(account, today));
    },
  };
}
