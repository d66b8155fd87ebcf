import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner, Button } from '~/components/ui';
import { useReminderStatus } from '~/hooks/reminders/useReminderStatus';
import { useAccount } from '~/hooks/useAccount';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

/** Explains why reminders that are switched on will not arrive. Otherwise renders nothing. */
export function NotificationBanner(): ReactElement | null {
  const { notificationScheduler } = useServices();
  const { closeReminderOn, eventRemindersOn } = useAccount().profile;
  const { status, reconcile } = useReminderStatus();

  if (!closeReminderOn && !eventRemindersOn) return null;
  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('reminders.denied.title')}
        message={t(
          Platform.OS === 'ios' ? 'reminders.denied.messageIos' : 'reminders.denied.messageAndroid'
        )}>
        <Button
          isCompact
          variant="outlined"
          className="bg-background"
          label={t('reminders.denied.action')}
          onPress={notificationScheduler.openNotificationSettings}
        />
      </Banner>
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="negative"
        title={t('reminders.failed.title')}
        message={t('reminders.failed.message')}>
        <Button
          isCompact
          variant="outlined"
          className="bg-background"
          label={t('common.retry')}
          onPress={reconcile}
        />
      </Banner>
    );
  }
  return null;
}
