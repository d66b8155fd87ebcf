import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/ui';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { describeFields } from '~/locales/recordFieldText';
import type { RecordByType, RecordType } from '~/types/records';

type AnyRecord = RecordByType[RecordType];

interface RecordVersionProps extends PropsWithChildren {
  title: string;
  record: AnyRecord;
  otherRecord: AnyRecord | null;
}

function isDeleted(record: AnyRecord | null): boolean {
  return record !== null && 'deleted' in record && record.deleted;
}

/** One side of a conflict: what differs from the other side, then the buttons that choose it. */
export function RecordVersion({
  title,
  record,
  otherRecord,
  children,
}: RecordVersionProps): ReactElement {
  const fields = describeFields(record, isDeleted(otherRecord) ? null : otherRecord, useFormat());
  return (
    <View className="gap-2 rounded-xl bg-background p-3.5">
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {isDeleted(record) ? (
        <Text variant="row" color="negative">
          {t('sync.conflicts.deleted')}
        </Text>
      ) : (
        fields.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            className="flex-row flex-wrap justify-between gap-x-3">
            <Text color="muted" className="shrink">
              {label}
            </Text>
            <Text variant="row" className="shrink">
              {value}
            </Text>
          </View>
        ))
      )}
      {!!children && <View className="mt-1.5 gap-2">{children}</View>}
    </View>
  );
}
