import type { ReactElement } from 'react';

import { Banner, Button } from '~/components/ui';
import { useReminderStatus } from '~/hooks/reminders/useReminderStatus';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

/** Offers Android's exact alarm permission while it is missing. */
export function ExactAlarmBanner(): ReactElement | null {
  const { notificationScheduler } = useServices();
  if (useReminderStatus().status !== 'grantedInexact') return null;

  return (
    <Banner
      tone="accent"
      icon="alarm"
      title={t('reminders.inexact.title')}
      message={t('reminders.inexact.message')}>
      <Button
        isCompact
        variant="outlined"
        className="bg-background"
        label={t('reminders.inexact.action')}
        onPress={notificationScheduler.openExactAlarmSettings}
      />
    </Banner>
  );
}
