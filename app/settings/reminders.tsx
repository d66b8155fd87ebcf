import type { ReactElement } from 'react';

import { ExactAlarmBanner } from '~/components/reminders/ExactAlarmBanner';
import { NotificationBanner } from '~/components/reminders/NotificationBanner';
import { ReminderControls } from '~/components/reminders/ReminderControls';
import { UpcomingReminders } from '~/components/reminders/UpcomingReminders';
import { StackScreen } from '~/components/ui';
import { t } from '~/locales';

export default function RemindersScreen(): ReactElement {
  return (
    <StackScreen title={t('reminders.title')}>
      <NotificationBanner />
      <ReminderControls />
      <ExactAlarmBanner />
      <UpcomingReminders />
    </StackScreen>
  );
}
