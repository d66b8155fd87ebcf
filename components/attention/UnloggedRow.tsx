import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { type DayRange, toIsoDate } from '~/domain/dates';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

const MAX_LISTED_GAP_COUNT = 2;

interface UnloggedRowProps {
  /** At least one gap, oldest first. */
  gaps: DayRange[];
  dayCount: number;
  onFill(): void;
}

export function UnloggedRow({ gaps, dayCount, onFill }: UnloggedRowProps): ReactElement {
  const router = useRouter();
  const { formatDayRange } = useFormat();
  const listedRanges = gaps.slice(0, MAX_LISTED_GAP_COUNT).map(formatDayRange).join(', ');
  const unlistedCount = gaps.length - MAX_LISTED_GAP_COUNT;
  const ranges =
    unlistedCount > 0
      ? t('planning.attention.moreGaps', { ranges: listedRanges, count: unlistedCount })
      : listedRanges;

  return (
    <View className="pb-3">
      <ListRow
        {...ENTRY_STYLES.unlogged}
        label={t('planning.attention.unlogged', { count: dayCount })}
        caption={t('planning.attention.unloggedCaption', { ranges })}
        onPress={() => router.navigate(`/calendar?date=${toIsoDate(gaps[0]!.startDay)}`)}
      />
      <Button
        variant="outlined"
        isCompact
        icon={ENTRY_STYLES.home.icon}
        label={t('planning.attention.fill')}
        className="bg-background"
        onPress={onFill}
      />
    </View>
  );
}
