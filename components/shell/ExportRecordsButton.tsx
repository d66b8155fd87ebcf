import type { ReactElement } from 'react';

import { Button } from '~/components/ui';
import { useRecordsExport } from '~/hooks/export/useRecordsExport';
import { t } from '~/locales';

export function ExportRecordsButton({
  variant,
}: {
  variant: 'filled' | 'outlined';
}): ReactElement | null {
  const { exportRecords, isExporting, canExport } = useRecordsExport();
  if (!canExport) {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon="export-variant"
      label={t('common.exportRecords')}
      isBusy={isExporting}
      onPress={exportRecords}
    />
  );
}
