import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button } from '~/components/ui';
import { getEditRoute } from '~/constants/routes';
import { type DayEntry, getEntryRange } from '~/domain/planning/dayEntries';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { describeEntry } from '~/locales/entryText';

interface ClashAdviceProps {
  movedTrip: DayEntry;
  /** The entry that blocks the move. */
  entry: DayEntry;
}

export function ClashAdvice({ movedTrip, entry }: ClashAdviceProps): ReactElement {
  const router = useRouter();
  const format = useFormat();
  return (
    <Banner
      tone="negative"
      title={t('planning.move.clashTitle', { entry: describeEntry(entry, format) })}
      message={t('planning.move.clashAdvice', {
        range: format.formatDayRange(getEntryRange(movedTrip)),
      })}>
      <Button
        variant="outlined"
        isCompact
        label={t('planning.move.editClash')}
        className="bg-background"
        onPress={() => router.push(getEditRoute(entry.recordType, entry.record.id))}
      />
    </Banner>
  );
}
