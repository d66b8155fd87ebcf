import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { LoadingScreen } from './LoadingScreen';
import { RootStack } from './RootStack';

import { Button, MessageScreen } from '~/components/ui';
import { ReminderProvider } from '~/contexts/ReminderContext';
import { usePasswordNotice } from '~/hooks/auth/usePasswordNotice';
import { useExportCleanup } from '~/hooks/export/useExportCleanup';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

/** Mounts the navigator once the stored session is known, so that its guards keep a deep link. */
export function SessionGate(): ReactElement {
  const { status, retryLoading } = useSession();
  usePasswordNotice();
  useExportCleanup();
  useEffect(() => hideSplashScreen(), []);

  if (status === 'loading') {
    return <LoadingScreen />;
  }
  if (status === 'storageUnreadable') {
    return (
      <MessageScreen
        icon="database-alert-outline"
        tone="warning"
        title={t('common.storageError.title')}
        message={t('common.storageError.message')}>
        <Button label={t('common.retry')} onPress={retryLoading} />
      </MessageScreen>
    );
  }
  return (
    <ReminderProvider>
      <RootStack />
    </ReminderProvider>
  );
}
