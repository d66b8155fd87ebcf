import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from './useColors';
import { useSyncNow } from './useSyncStatus';

/** Returns the props of a RefreshControl that syncs. */
export function usePullToSync(): RefreshControlProps {
  const syncNow = useSyncNow();
  const { accent, surface } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refresh,
    tintColor: accent,
    colors: [accent],
    progressBackgroundColor: surface,
  };
}
