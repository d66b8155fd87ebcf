import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Field } from '~/components/forms';
import { NotificationBanner } from '~/components/reminders/NotificationBanner';
import { Banner, Button, ChoicePills } from '~/components/ui';
import { listReminderOffsets, type EventFields } from '~/domain/calendar/events';
import { DAYS_PER_WEEK } from '~/domain/calendar/months';
import { DEFAULT_REMINDER_TIME, getEventReminderMs } from '~/domain/reminders';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';
import { useServices } from '~/hooks/useServices';
import { useTimeZone } from '~/hooks/useTimeZone';
import { t } from '~/locales';
import { formatZonedTime } from '~/locales/timeZoneText';

const UNITS = [
  { name: 'weeks', minuteCount: DAYS_PER_WEEK * minutesInDay },
  { name: 'days', minuteCount: minutesInDay },
  { name: 'hours', minuteCount: minutesInHour },
] as const;

function describeOffset(offsetMin: number): string {
  if (offsetMin === 0) {
    return t('events.reminder.atTime');
  }
  const unit = UNITS.find(({ minuteCount }) => offsetMin % minuteCount === 0);
  return unit
    ? t(`events.reminder.${unit.name}`, { count: offsetMin / unit.minuteCount })
    : t('events.reminder.minutes', { count: offsetMin });
}

interface ReminderFieldProps {
  timing: Pick<EventFields, 'startDate' | 'time' | 'reminderOffsetMin'>;
  /** Stays a choice even if it is not a preset. */
  storedOffsetMin: number | null;
  onChange(offsetMin: number | null): void;
}

export function ReminderField({
  timing,
  storedOffsetMin,
  onChange,
}: ReminderFieldProps): ReactElement {
  const router = useRouter();
  const format = useFormat();
  const { clock } = useServices();
  const { eventRemindersOn } = useAccount().profile;
  const timeZone = useTimeZone();
  const reminderMs = getEventReminderMs(timing, timeZone);
  const label = t('events.reminder.label');
  const choices = [
    { value: null, label: t('events.reminder.none') },
    ...listReminderOffsets(storedOffsetMin).map((value) => ({
      value,
      label: describeOffset(value),
    })),
  ];

  function describeReminder(timestampMs: number): string {
    const timestamp = format.formatTimestamp(timestampMs);
    return timeZone === format.locale.timeZone
      ? t('events.reminder.scheduled', { timestamp })
      : t('events.reminder.scheduledInZone', { timestamp });
  }

  function getHint(): string | undefined {
    if (reminderMs === null || !eventRemindersOn) {
      return undefined;
    }
    const outcome =
      reminderMs > clock.now() ? describeReminder(reminderMs) : t('events.reminder.passed');
    const time = formatZonedTime(DEFAULT_REMINDER_TIME, timeZone, format);
    return timing.time === null ? `${t('events.reminder.allDay', { time })} ${outcome}` : outcome;
  }

  return (
    <>
      <Field label={label} hint={getHint()}>
        <ChoicePills
          label={label}
          choices={choices}
          value={timing.reminderOffsetMin}
          onChange={onChange}
        />
      </Field>
      {reminderMs !== null && eventRemindersOn && <NotificationBanner />}
      {reminderMs !== null && !eventRemindersOn && (
        <Banner tone="warning" icon="bell-off-outline" message={t('events.reminder.switchedOff')}>
          <Button
            isCompact
            variant="outlined"
            className="bg-background"
            label={t('events.reminder.openSettings')}
            onPress={() => router.push('/settings/reminders')}
          />
        </Banner>
      )}
    </>
  );
}
