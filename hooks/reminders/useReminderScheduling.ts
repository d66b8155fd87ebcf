import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useReminderRecords } from './useReminderRecords';

import { useFormat } from '~/hooks/useFormat';
import { useServices } from '~/hooks/useServices';
import { useSession } from '~/hooks/useSession';
import type { NotificationPermission } from '~/services/reminders/notificationScheduler';
import { createReminderReconciler } from '~/services/reminders/reminderReconciler';

/** The permission that the last reconciliation found, or `failed` when it was rejected. */
export type ReminderStatus = NotificationPermission | 'failed';

export interface ReminderScheduling {
  status: ReminderStatus;
  reconcile(): void;
}

/**
 * Reconciles on start, on resume, and when an edit or a sync changes a record that reminders use.
 * Cancels every reminder once nobody is signed in with a Profile. Call it once.
 */
export function useReminderScheduling(): ReminderScheduling {
  const { notificationScheduler, clock } = useServices();
  const { status: sessionStatus } = useSession();
  const records = useReminderRecords();
  const format = useFormat();
  const [reconciler] = useState(() => createReminderReconciler(notificationScheduler, clock));
  const [status, setStatus] = useState<ReminderStatus>('undetermined');

  const reconcile = useCallback(() => {
    const handleFailure = (): void => setStatus('failed');
    // The reminders stay as they are while it is unknown who is signed in.
    if (sessionStatus === 'loading' || sessionStatus === 'storageUnreadable') return;

    if (sessionStatus === 'ready' && records) {
      const canPrompt = AppState.currentState !== 'background';
      reconciler.reconcile({ records, format, canPrompt }).then(setStatus, handleFailure);
    } else {
      reconciler.cancelAll().catch(handleFailure);
    }
  }, [reconciler, sessionStatus, records, format]);

  useEffect(() => {
    reconcile();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reconcile();
    });
    return () => subscription.remove();
  }, [reconcile]);

  return useMemo(() => ({ status, reconcile }), [status, reconcile]);
}
