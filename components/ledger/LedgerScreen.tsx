import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import { LedgerFooter } from './LedgerFooter';
import { LedgerItem } from './LedgerItem';
import { PeriodCard } from './PeriodCard';

import { Button, IconButton, SegmentedControl, TitleRow } from '~/components/ui';
import { GUTTER } from '~/constants/theme';
import { useLedgerExport } from '~/hooks/export/useLedgerExport';
import { useLedgerFilter } from '~/hooks/ledger/useLedgerFilter';
import { useLedgerList } from '~/hooks/ledger/useLedgerList';
import { usePullToSync } from '~/hooks/usePullToSync';
import { t } from '~/locales';

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER };

export function LedgerScreen(): ReactElement {
  const router = useRouter();
  const filter = useLedgerFilter();
  const { items, collapsedPeriodCount, expandPeriods } = useLedgerList(filter);
  const { exportLedger, isExporting } = useLedgerExport();
  const refreshProps = usePullToSync();
  const adjustedBalance = filter.balance === 'vacation' ? 'vacation' : 'daysOff';

  const header = (
    <View className="gap-3 pb-3">
      <TitleRow title={t('ledger.title')}>
        <IconButton
          icon="export-variant"
          label={t('ledger.export')}
          disabled={isExporting}
          onPress={() => exportLedger(filter)}
        />
        <IconButton
          icon="plus"
          variant="filled"
          label={t('ledger.addAdjustment')}
          onPress={() => router.push(`/adjustments/add?balance=${adjustedBalance}`)}
        />
      </TitleRow>
      <SegmentedControl
        label={t('ledger.balanceFilter')}
        choices={[
          { value: 'daysOff', label: t('common.daysOff') },
          { value: 'vacation', label: t('common.vacation') },
          { value: 'both', label: t('ledger.both') },
        ]}
        value={filter.balance}
        onChange={filter.selectBalance}
      />
      <PeriodCard filter={filter} />
      {collapsedPeriodCount > 0 && (
        <Button
          isCompact
          variant="outlined"
          icon="clock-outline"
          label={t('ledger.period.showPlanned', { count: collapsedPeriodCount })}
          onPress={expandPeriods}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <LedgerItem item={item} namesBalance={filter.balance === 'both'} />
        )}
        // A new filter replaces the rows; anchoring on an old one would scroll the filters away.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={
          <LedgerFooter
            isListEmpty={items.length === 0}
            onShowAllPeriods={() => filter.selectPeriod(null)}
          />
        }
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}
