import { router } from 'expo-router';
import { useEffect } from 'react';

import { useConfirm } from '~/hooks/useConfirm';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

/** Tells the user, once, that a magic sign-in removed the password of an unconfirmed address. */
export function usePasswordNotice(): void {
  const { status, user, dismissPasswordNotice } = useSession();
  const confirm = useConfirm();
  const isNoticeDue = (status === 'ready' || status === 'needsSetup') && user.wasPasswordRemoved;

  useEffect(() => {
    async function showNotice(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('auth.passwordRemoved.title'),
        message: t('auth.passwordRemoved.message'),
        confirmLabel: t('auth.passwordRemoved.confirm'),
        cancelLabel: t('auth.passwordRemoved.cancel'),
      });
      if (isConfirmed) {
        router.push('/auth/reset');
      }
      await dismissPasswordNotice();
    }
    if (isNoticeDue) {
      void showNotice();
    }
  }, [isNoticeDue, confirm, dismissPasswordNotice]);
}
