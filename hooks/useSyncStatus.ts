import { useMemo, useSyncExternalStore } from 'react';

import { useSessionContext } from '~/contexts/SessionContext';
import type { RecordActions } from '~/services/session/recordActions';
import type { SyncStatus } from '~/services/sync/syncStatus';

export type SyncStatusValue = SyncStatus & Omit<RecordActions, 'saveChanges'>;

/** Renders again whenever a sync starts or ends, so call it in small components. */
export function useSyncStatus(): SyncStatusValue {
  const { syncStatus, recordActions } = useSessionContext();
  const status = useSyncExternalStore(syncStatus.subscribe, syncStatus.getValue);
  return useMemo(() => {
    const { syncNow, keepCurrent, restoreMine } = recordActions;
    return { ...status, syncNow, keepCurrent, restoreMine };
  }, [status, recordActions]);
}

/** The number of conflicts to review, without the renders of `useSyncStatus`. */
export function useConflictCount(): number {
  const { syncStatus } = useSessionContext();
  return useSyncExternalStore(syncStatus.subscribe, () => syncStatus.getValue().conflicts.length);
}

/** "Sync now" for pull to refresh, without the renders of `useSyncStatus`. */
export function useSyncNow(): RecordActions['syncNow'] {
  return useSessionContext().recordActions.syncNow;
}
