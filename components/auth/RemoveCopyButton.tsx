import noop from 'lodash/noop';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '~/components/ui';
import { useConfirm } from '~/hooks/useConfirm';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

interface RemoveCopyButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  /** Tells the user what cannot be recovered. */
  warning: string;
}

/** Asks, then removes the records that a deleted account or an expired sign-in left behind. */
export function RemoveCopyButton({ warning, ...props }: RemoveCopyButtonProps): ReactElement {
  const { removeLocalCopy } = useSession();
  const confirm = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('auth.removeCopy.title'),
      message: warning,
      confirmLabel: t('auth.removeCopy.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // A failure changes the session status, which shows the storage error.
      await removeLocalCopy().catch(noop);
    }
  }

  return <Button {...props} onPress={confirmRemoval} />;
}
