import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { getDayInTimeZone } from '~/domain/dates';
import type { Reminder } from '~/domain/reminders';
import { useUpcomingReminders } from '~/hooks/reminders/useUpcomingReminders';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

const MAX_ROW_COUNT = 4;

export function UpcomingReminders(): ReactElement {
  const reminders = useUpcomingReminders(MAX_ROW_COUNT);
  return (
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
  );
}

/** Shows when the phone will ring, by the phone's own clock. */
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
