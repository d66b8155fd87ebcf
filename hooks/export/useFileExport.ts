import { useRef, useState } from 'react';

import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';
import { createExportFile, type ExportKind } from '~/services/export/exportFiles';

export interface FileExport {
  isExporting: boolean;
  /** Never rejects: a failure is shown in the snackbar. */
  exportFile(buildContent: () => string): Promise<void>;
}

export function useFileExport(kind: ExportKind): FileExport {
  const { fileSharing } = useServices();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const [isExporting, setIsExporting] = useState(false);
  // A double tap arrives before the next render, and Android rejects a second share sheet.
  const isExportingRef = useRef(false);

  async function exportFile(buildContent: () => string): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    try {
      // The busy state is drawn before `buildContent` blocks the JavaScript thread.
      await new Promise(requestAnimationFrame);
      await fileSharing.shareFile(createExportFile(kind, today, buildContent()));
    } catch {
      showSnackbar({ message: t('export.failed') });
    } finally {
      isExportingRef.current = false;
      setIsExporting(false);
    }
  }

  return { isExporting, exportFile };
}
