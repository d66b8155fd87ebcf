import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordVersion } from './RecordVersion';
import { summarizeRecord } from './recordSummary';

import { Field } from '~/components/forms';
import { Button, Card, ListRow, Text } from '~/components/ui';
import { mergeNote } from '~/domain/mergeNote';
import { useRequest } from '~/hooks/auth/useRequest';
import { useConfirm } from '~/hooks/useConfirm';
import { useFormat } from '~/hooks/useFormat';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSyncStatus } from '~/hooks/useSyncStatus';
import { t } from '~/locales';
import { describeServiceError } from '~/locales/serviceErrorText';
import type { RecordConflict } from '~/services/sync/conflicts';
import type { RecordChange } from '~/types/records';

function getExplanation({ kind, refusalReason }: RecordConflict): string {
  if (kind !== 'refused') {
    return t(`sync.conflicts.explanations.${kind}`);
  }
  return t('sync.conflicts.refused', {
    reason: t(`sync.conflicts.refusalReasons.${refusalReason ?? 'invalid_field'}`),
  });
}

export function ConflictCard({ conflict }: { conflict: RecordConflict }): ReactElement {
  const { keepCurrent, restoreMine } = useSyncStatus();
  const saveChanges = useSaveChanges();
  const confirm = useConfirm();
  const request = useRequest();
  const { kind, recordType, currentRecord, losingRecord } = conflict;
  const { icon, tone, label, caption, editRoute } = summarizeRecord(
    { recordType, record: currentRecord ?? losingRecord } as RecordChange,
    useFormat()
  );
  const isMine = kind !== 'remoteEditLost';
  const keepVersion = (): Promise<void> => request.send(() => keepCurrent(conflict));
  const restoreVersion = (): Promise<void> => request.send(() => restoreMine(conflict));

  function renderMergeButton(record: RecordChange['record'] | null): ReactElement | null {
    const saveMergedVersion = (): Promise<void> =>
      request.send(async () => {
        await saveChanges([{ recordType, record } as RecordChange]);
        await keepCurrent(conflict);
      });
    return record ? (
      <Button
        isCompact
        variant="outlined"
        label={t('sync.conflicts.mergeNote')}
        onPress={saveMergedVersion}
      />
    ) : null;
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.conflicts.discardTitle'),
      message: t('sync.conflicts.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await keepVersion();
    }
  }

  return (
    <Card className="gap-3 pt-1">
      <ListRow icon={icon} tone={tone} label={label} caption={caption} maxLineCount={2} />
      <Text color="muted" className="-mt-3">
        {getExplanation(conflict)}
      </Text>
      {currentRecord && (
        <RecordVersion
          title={t(kind === 'refused' ? 'sync.conflicts.onServer' : 'sync.conflicts.inUse')}
          record={currentRecord}
          otherRecord={losingRecord}>
          {kind !== 'refused' && (
            <>
              <Button isCompact label={t('sync.conflicts.keep')} onPress={keepVersion} />
              {renderMergeButton(mergeNote(currentRecord, losingRecord))}
            </>
          )}
        </RecordVersion>
      )}
      <RecordVersion
        title={t(isMine ? 'sync.conflicts.mine' : 'sync.conflicts.theirs')}
        record={losingRecord}
        otherRecord={currentRecord}>
        {kind === 'refused' ? (
          <>
            <Button isCompact label={t('common.edit')} onPress={() => router.navigate(editRoute)} />
            <Button
              isCompact
              variant="outlined"
              label={t('sync.conflicts.sendAgain')}
              onPress={restoreVersion}
            />
            <Button
              isCompact
              variant="destructive"
              label={t('sync.conflicts.discard')}
              onPress={confirmDiscard}
            />
          </>
        ) : (
          <>
            <Button
              isCompact
              variant="outlined"
              label={t(isMine ? 'sync.conflicts.restoreMine' : 'sync.conflicts.restoreTheirs')}
              onPress={restoreVersion}
            />
            {renderMergeButton(currentRecord && mergeNote(losingRecord, currentRecord))}
          </>
        )}
      </RecordVersion>
      {request.errorCode && <Field error={describeServiceError(request.errorCode)} />}
    </Card>
  );
}
