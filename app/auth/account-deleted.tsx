import noop from 'lodash/noop';
import type { ReactElement } from 'react';

import { ExportRecordsButton } from '~/components/shell/ExportRecordsButton';
import { Button, MessageScreen } from '~/components/ui';
import { useConfirm } from '~/hooks/useConfirm';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export default function AccountDeletedScreen(): ReactElement {
  const { user, removeLocalCopy } = useSession();
  const confirm = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('auth.deletedElsewhere.confirmTitle'),
      message: t('auth.deletedElsewhere.confirmMessage'),
      confirmLabel: t('auth.deletedElsewhere.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // A failure changes the session status, which shows the storage error.
      await removeLocalCopy().catch(noop);
    }
  }

  return (
    <MessageScreen
      icon="account-off-outline"
      tone="negative"
      title={t('auth.deletedElsewhere.title')}
      message={t('auth.deletedElsewhere.message', { email: user?.email })}>
      <ExportRecordsButton variant="filled" />
      <Button
        variant="destructive"
        label={t('auth.deletedElsewhere.remove')}
        onPress={confirmRemoval}
      />
    </MessageScreen>
  );
}
