import type { ReactElement } from 'react';

import { RemoveCopyButton } from '~/components/auth/RemoveCopyButton';
import { ExportRecordsButton } from '~/components/shell/ExportRecordsButton';
import { MessageScreen } from '~/components/ui';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export default function AccountDeletedScreen(): ReactElement {
  const { user } = useSession();
  return (
    <MessageScreen
      icon="account-off-outline"
      tone="negative"
      title={t('auth.deletedElsewhere.title')}
      message={t('auth.deletedElsewhere.message', { email: user?.email })}>
      <ExportRecordsButton variant="filled" />
      <RemoveCopyButton
        variant="destructive"
        label={t('auth.deletedElsewhere.remove')}
        warning={t('auth.deletedElsewhere.removeWarning')}
      />
    </MessageScreen>
  );
}
