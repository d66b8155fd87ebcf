import type { ReactElement } from 'react';

import { ListGroup, Stepper, SwitchRow } from '~/components/ui';
import { MAX_CLOSE_REMINDER_LEAD_DAYS } from '~/domain/limits';
import { DEFAULT_REMINDER_TIME } from '~/domain/reminders';
import { useProfileUpdate } from '~/hooks/settings/useProfileUpdate';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { formatZonedTime } from '~/locales/timeZoneText';

export function ReminderControls(): ReactElement {
  const { profile } = useAccount();
  const updateProfile = useProfileUpdate();
  const time = formatZonedTime(DEFAULT_REMINDER_TIME, profile.timeZone, useFormat());

  return (
    <>
      <ListGroup>
        <SwitchRow
          label={t('reminders.closeSwitch.label')}
          caption={t('reminders.closeSwitch.caption', {
            count: profile.closeReminderLeadDays,
            time,
          })}
          value={profile.closeReminderOn}
          onChange={(closeReminderOn) => updateProfile({ closeReminderOn })}
        />
        {profile.closeReminderOn && (
          <Stepper
            label={t('reminders.leadDays')}
            value={profile.closeReminderLeadDays}
            min={0}
            max={MAX_CLOSE_REMINDER_LEAD_DAYS}
            onChange={(closeReminderLeadDays) => updateProfile({ closeReminderLeadDays })}
          />
        )}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          label={t('reminders.eventSwitch.label')}
          caption={t('reminders.eventSwitch.caption')}
          value={profile.eventRemindersOn}
          onChange={(eventRemindersOn) => updateProfile({ eventRemindersOn })}
        />
      </ListGroup>
    </>
  );
}
