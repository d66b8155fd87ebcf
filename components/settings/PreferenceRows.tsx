import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '~/components/ui';
import { useAppearance } from '~/hooks/settings/useAppearance';
import { useAccount } from '~/hooks/useAccount';
import { t } from '~/locales';
import type { Profile } from '~/types/records';

export function PreferenceRows(): ReactElement {
  const router = useRouter();
  const { profile } = useAccount();
  const { appearance } = useAppearance();

  return (
    <ListGroup title={t('settings.groups.preferences')}>
      <ListRow
        icon="bell"
        tone="travel"
        label={t('reminders.title')}
        caption={describeReminders(profile)}
        onPress={() => router.navigate('/settings/reminders')}
      />
      <ListRow
        icon="circle-half-full"
        tone="activity"
        label={t('settings.appearance.title')}
        caption={t(`settings.appearance.${appearance}.label`)}
        onPress={() => router.navigate('/settings/appearance')}
      />
    </ListGroup>
  );
}

function describeReminders({ closeReminderOn, eventRemindersOn }: Profile): string {
  if (closeReminderOn && eventRemindersOn) return t('reminders.summary.both');
  if (closeReminderOn) return t('reminders.summary.close');
  return t(eventRemindersOn ? 'reminders.summary.events' : 'reminders.summary.off');
}
