import type { ReactElement } from 'react';

import { ListGroup, ListRow, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { getDayInTimeZone } from '~/domain/dates';
import type { Reminder } from '~/domain/reminders';
import { useReminderStatus } from '~/hooks/reminders/useReminderStatus';
import { useUpcomingReminders } from '~/hooks/reminders/useUpcomingReminders';
import { useFormat } from '~/hooks/useFormat';
import { useTimeZone } from '~/hooks/useTimeZone';
import { t } from '~/locales';

const MAX_ROW_COUNT = 4;

/** Renders nothing while the listed reminders would not arrive. */
export function UpcomingReminders(): ReactElement | null {
  const reminders = useUpcomingReminders(MAX_ROW_COUNT);
  const { status } = useReminderStatus();
  const { locale } = useFormat();
  const isInAnotherZone = useTimeZone() !== locale.timeZone;
  if (status === 'denied' || status === 'failed') return null;

  return (
    <>
      <ListGroup title={t('reminders.upcoming.title')}>
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.kind === 'event' ? reminder.event.id : reminder.closeDay}
            reminder={reminder}
          />
        ))}
        {reminders.length === 0 && (
          <ListRow
            label={t('reminders.upcoming.emptyTitle')}
            caption={t('reminders.upcoming.emptyMessage')}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t(
          isInAnotherZone && reminders.length > 0
            ? 'reminders.phoneClockFootnote'
            : 'reminders.footnote'
        )}
      </Text>
    </>
  );
}

/** Shows the delivery time in the phone's time zone. */
function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const format = useFormat();
  const { timestampMs } = reminder;
  const weekday = format.formatWeekday(getDayInTimeZone(timestampMs, format.locale.timeZone));
  const label =
    reminder.kind === 'event'
      ? reminder.event.title
      : t('reminders.upcoming.close', { date: format.formatDate(reminder.closeDay) });
  return (
    <ListRow
      {...ENTRY_STYLES[reminder.kind]}
      label={label}
      caption={t('reminders.upcoming.time', {
        weekday,
        timestamp: format.formatTimestamp(timestampMs),
      })}
      maxLineCount={3}
    />
  );
}
