import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/ui';
import { toIsoDate } from '~/domain/dates';
import type { Overlap } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getEntryLabel } from '~/locales/entryText';

/** Names the first of `overlaps` and opens its Day sheet, which lists both entries. */
export function OverlapRow({ overlaps }: { overlaps: Overlap[] }): ReactElement {
  const router = useRouter();
  const { formatDayRange } = useFormat();
  const overlap = overlaps[0]!;
  return (
    <ListRow
      icon="layers-outline"
      tone="warning"
      label={t('planning.attention.overlap', { count: overlaps.length })}
      caption={t('planning.attention.overlapCaption', {
        first: getEntryLabel(overlap.first),
        second: getEntryLabel(overlap.second),
        range: formatDayRange(overlap),
      })}
      onPress={() => router.navigate(`/calendar?date=${toIsoDate(overlap.startDay)}`)}
    />
  );
}
