import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConflictCard } from '~/components/sync/ConflictCard';
import { Button, EmptyState, ScreenHeader } from '~/components/ui';
import { GUTTER } from '~/constants/theme';
import { useGoBack } from '~/hooks/useGoBack';
import { useSyncStatus } from '~/hooks/useSyncStatus';
import { t } from '~/locales';

export default function ConflictsScreen(): ReactElement {
  const { conflicts } = useSyncStatus();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={t('sync.conflicts.title')} />
      <FlashList
        data={conflicts}
        keyExtractor={(conflict) => conflict.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ConflictCard key={item.id} conflict={item} />
          </View>
        )}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingTop: 8,
          paddingBottom: bottom + 12,
        }}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="positive"
            title={t('sync.conflicts.emptyTitle')}
            message={t('sync.conflicts.emptyMessage')}>
            <Button label={t('common.done')} onPress={goBack} />
          </EmptyState>
        }
      />
    </View>
  );
}
