import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, MessageScreen } from '~/components/ui';
import { useGoBack } from '~/hooks/useGoBack';
import { t } from '~/locales';

interface EditedRecordProps<Item> {
  records: readonly Item[];
  children(record: Item, isDeleted: boolean): ReactElement;
}

/**
 * Finds the record that the route's `id` names. If it is deleted while the screen is open, the
 * children keep its last version, so that typed edits are not lost.
 */
export function EditedRecord<Item extends { id: string }>({
  records,
  children,
}: EditedRecordProps<Item>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const currentRecord = records.find((record) => record.id === id);
  const [lastRecord, setLastRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== lastRecord) {
    setLastRecord(currentRecord);
  }

  const record = currentRecord ?? lastRecord;
  return record ? children(record, !currentRecord) : <MissingRecord />;
}

export function MissingRecord(): ReactElement {
  const goBack = useGoBack();
  return (
    <MessageScreen
      icon="file-remove-outline"
      title={t('common.missingRecord.title')}
      message={t('common.missingRecord.message')}>
      <Button label={t('common.back')} onPress={goBack} />
    </MessageScreen>
  );
}
