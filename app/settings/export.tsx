import type { ReactElement } from 'react';

import { TopicCard } from '~/components/settings/TopicCard';
import { Button, StackScreen } from '~/components/ui';
import { useLedgerExport } from '~/hooks/export/useLedgerExport';
import { useRecordsExport } from '~/hooks/export/useRecordsExport';
import { useRotaExport } from '~/hooks/export/useRotaExport';
import { t } from '~/locales';

export default function ExportScreen(): ReactElement {
  const ledger = useLedgerExport();
  const rota = useRotaExport();
  const records = useRecordsExport();

  return (
    <StackScreen title={t('export.title')}>
      <TopicCard
        icon="table"
        tone="home"
        title={t('export.ledger.title')}
        caption={t('export.ledger.caption')}
        message={t('export.ledger.message')}>
        <Button
          isCompact
          icon="export-variant"
          label={t('export.ledger.action')}
          isBusy={ledger.isExporting}
          onPress={() => ledger.exportLedger({ balance: 'both', period: null })}
        />
      </TopicCard>
      <TopicCard
        icon="calendar-heart"
        tone="onboard"
        title={t('export.rota.title')}
        caption={t('export.rota.caption')}
        message={t(rota.canExport ? 'export.rota.message' : 'export.rota.emptyMessage')}>
        <Button
          isCompact
          variant="outlined"
          className="bg-background"
          icon="export-variant"
          label={t('export.rota.action')}
          disabled={!rota.canExport}
          isBusy={rota.isExporting}
          onPress={rota.exportRota}
        />
      </TopicCard>
      <TopicCard
        icon="archive"
        tone="vacation"
        title={t('export.records.title')}
        caption={t('export.records.caption')}
        message={t('export.records.message')}>
        <Button
          isCompact
          variant="outlined"
          className="bg-background"
          icon="export-variant"
          label={t('export.records.action')}
          isBusy={records.isExporting}
          onPress={records.exportRecords}
        />
      </TopicCard>
    </StackScreen>
  );
}
