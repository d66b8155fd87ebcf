import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { ChangeRow } from './ChangeRow';

import { ListRow, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { getDayCount, toIsoDate, type DayRange } from '~/domain/dates';
import type { LedgerListItem } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

interface LedgerItemProps {
  item: LedgerListItem;
  /** True when the list mixes both balances. */
  namesBalance: boolean;
}

/** One cell of the virtualised list. The lines of a period join to look like one card. */
export const LedgerItem = memo(function LedgerItem({
  item,
  namesBalance,
}: LedgerItemProps): ReactElement {
  const { formatDayRange } = useFormat();
  if (item.type === 'heading') {
    return (
      <Text role="heading" variant="label" color="muted" className="pb-2 pt-1">
        {formatDayRange(item.period)}
      </Text>
    );
  }
  return (
    <View className={item.isLast ? 'pb-3' : 'pb-0'}>
      <View
        className={twMerge(
          'bg-surface px-4',
          item.isFirst ? 'rounded-t-2xl' : 'rounded-t-none',
          item.isLast ? 'rounded-b-2xl' : 'rounded-b-none'
        )}>
        <View className={item.isFirst ? 'border-t-0' : 'border-t border-border'}>
          {item.type === 'row' ? (
            <ChangeRow row={item.row} namesBalance={namesBalance} />
          ) : (
            <GapRow range={item.range} />
          )}
        </View>
      </View>
    </View>
  );
});

function GapRow({ range }: { range: DayRange }): ReactElement {
  const router = useRouter();
  const { formatDayRange } = useFormat();
  return (
    <ListRow
      {...ENTRY_STYLES.unlogged}
      label={t('ledger.gap')}
      labelColor="warning"
      caption={t('ledger.workings.days', {
        range: formatDayRange(range),
        count: getDayCount(range),
      })}
      onPress={() => router.navigate(`/calendar?date=${toIsoDate(range.startDay)}`)}
    />
  );
}
