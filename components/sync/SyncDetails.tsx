import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ReviewRow } from './ReviewRow';
import { summarizeRecord } from './recordSummary';

import { Button, ListGroup, ListRow, Text } from '~/components/ui';
import { useFormat } from '~/hooks/useFormat';
import type { SheetController } from '~/hooks/useSheet';
import { useSyncStatus } from '~/hooks/useSyncStatus';
import { t } from '~/locales';
import { describeServiceError } from '~/locales/serviceErrorText';
import type { SyncStatus } from '~/services/sync/syncStatus';
import type { RecordChange } from '~/types/records';

const MAX_LISTED_RECORD_COUNT = 4;

function getStatusRow({
  isOnline,
  isSyncing,
  failureCode,
  unsentCount,
}: SyncStatus): ComponentProps<typeof ListRow> {
  if (!isOnline) {
    return { icon: 'cloud-off-outline', tone: 'warning', label: t('sync.status.offline') };
  }
  if (isSyncing) {
    return { icon: 'cloud-sync-outline', tone: 'onboard', label: t('sync.status.syncing') };
  }
  if (failureCode) {
    return { icon: 'cloud-alert-outline', tone: 'warning', label: t('sync.status.failed') };
  }
  return unsentCount > 0
    ? { icon: 'cloud-upload-outline', tone: 'warning', label: t('sync.status.pending') }
    : { icon: 'cloud-check-outline', tone: 'positive', label: t('sync.status.synced') };
}

function getExplanation({ isOnline, failureCode }: SyncStatus): string | null {
  if (!isOnline) {
    return t('sync.offlineMessage');
  }
  return failureCode && `${describeServiceError(failureCode)} ${t('sync.failedMessage')}`;
}

function PendingRecordRow({ change }: { change: RecordChange }): ReactElement {
  const { icon, tone, label, caption } = summarizeRecord(change, useFormat());
  const isDeleted = change.recordType !== 'profile' && change.record.deleted;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      label={isDeleted ? t('sync.deletedRecord', { title: label }) : label}
      caption={caption}
      maxLineCount={2}
    />
  );
}

export function SyncDetails({ sheet }: { sheet: SheetController }): ReactElement {
  const status = useSyncStatus();
  const { formatTimestamp } = useFormat();
  const { lastSyncedAt, conflicts, pendingRecords, pendingCount } = status;
  const explanation = getExplanation(status);
  return (
    <>
      <ListGroup>
        <ListRow
          {...getStatusRow(status)}
          caption={
            lastSyncedAt === null
              ? t('sync.neverSynced')
              : t('sync.lastSynced', { time: formatTimestamp(lastSyncedAt) })
          }
        />
        {conflicts.length > 0 && (
          <ReviewRow
            conflictCount={conflicts.length}
            onPress={() => sheet.close(() => router.push('/sync/conflicts'))}
          />
        )}
      </ListGroup>
      {!!explanation && <Text color="muted">{explanation}</Text>}
      <Button
        icon="sync"
        label={t('sync.syncNow')}
        isBusy={status.isSyncing}
        variant={status.isOnline ? 'filled' : 'outlined'}
        onPress={status.syncNow}
      />
      {pendingCount > 0 && (
        <ListGroup title={t('sync.pendingTitle', { count: pendingCount })}>
          {pendingRecords.slice(0, MAX_LISTED_RECORD_COUNT).map((change, index) => (
            <PendingRecordRow key={index} change={change} />
          ))}
          {pendingCount > MAX_LISTED_RECORD_COUNT && (
            <ListRow
              labelColor="muted"
              label={t('sync.morePending', { count: pendingCount - MAX_LISTED_RECORD_COUNT })}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
