import type { ReactElement } from 'react';

import { LoadingScreen } from '~/components/shell/LoadingScreen';
import { Banner, Button, MessageScreen } from '~/components/ui';
import { useSignOut } from '~/hooks/settings/useSignOut';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';
import { describeServiceError } from '~/locales/serviceErrorText';

export default function FirstSyncScreen(): ReactElement {
  const session = useSession();
  const errorCode = session.status === 'firstSync' ? session.errorCode : null;
  const signOut = useSignOut();
  if (errorCode === null) {
    return (
      <LoadingScreen>
        <Banner
          tone="accent"
          icon="cloud-download-outline"
          title={t('sync.firstSync.title')}
          message={t('sync.firstSync.message')}
        />
      </LoadingScreen>
    );
  }
  return (
    <MessageScreen
      icon="cloud-off-outline"
      tone="warning"
      title={t('sync.firstSync.failedTitle')}
      message={`${describeServiceError(errorCode)} ${t('sync.firstSync.failedMessage')}`}>
      <Button label={t('common.retry')} onPress={session.retryLoading} />
      <Button variant="outlined" label={t('auth.signOut')} onPress={signOut} />
    </MessageScreen>
  );
}
