import noop from 'lodash/noop';

import { useConfirm } from '~/hooks/useConfirm';
import { useSession } from '~/hooks/useSession';
import { useSyncStatus } from '~/hooks/useSyncStatus';
import { t } from '~/locales';

/** Returns a function that asks first, and warns of anything that signing out would discard. */
export function useSignOut(
  noLossMessage: string = t('settings.signOut.message')
): () => Promise<void> {
  const { signOut } = useSession();
  const { pendingCount, conflicts, isOnline, isAwaitingFullPull } = useSyncStatus();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const losesChanges = pendingCount > 0 || conflicts.length > 0 || isAwaitingFullPull;
    const paragraphs = [
      pendingCount > 0 && t('settings.signOut.unsent', { count: pendingCount }),
      conflicts.length > 0 && t('settings.signOut.conflicts', { count: conflicts.length }),
      isAwaitingFullPull && t('settings.signOut.unchecked'),
      !losesChanges && noLossMessage,
      !isOnline && t('settings.signOut.offline'),
    ];
    const isConfirmed = await confirm({
      title: t(losesChanges ? 'settings.signOut.lossTitle' : 'settings.signOut.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(losesChanges ? 'settings.signOut.lossConfirm' : 'settings.signOut.confirm'),
      cancelLabel: t('settings.signOut.cancel'),
      isDestructive: losesChanges,
    });
    // When the removal fails, the session status becomes `storageUnreadable`, which has a screen.
    if (isConfirmed) await signOut().catch(noop);
  }

  return confirmSignOut;
}
