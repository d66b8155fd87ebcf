import type { ScheduledNotification } from './notificationScheduler';

import { toDayNumber, toIsoDate } from '~/domain/dates';
import type { CloseReminder, EventReminder, Reminder } from '~/domain/reminders';
import { t } from '~/locales';
import { formatZonedTime } from '~/locales/timeZoneText';
import type { Formatter } from '~/services/locale/formatter';

type NotificationContent = Pick<ScheduledNotification, 'title' | 'body' | 'route'>;

/** The id includes the time, so a reminder that is moved gets a new id. */
export function getNotificationId(reminder: Reminder): string {
  const sourceId = reminder.kind === 'event' ? reminder.event.id : toIsoDate(reminder.closeDay);
  return `${reminder.kind}:${sourceId}:${reminder.timestampMs}`;
}

/** `timeZone` is the profile's, in which event times are entered. */
export function buildNotification(
  reminder: Reminder,
  timeZone: string,
  format: Formatter
): ScheduledNotification {
  const content =
    reminder.kind === 'event'
      ? describeEvent(reminder, timeZone, format)
      : describeClose(reminder, format);
  return { id: getNotificationId(reminder), timestampMs: reminder.timestampMs, ...content };
}

function describeClose(reminder: CloseReminder, format: Formatter): NotificationContent {
  return {
    title: t('reminders.close.title', { count: reminder.leadDays }),
    body: t('reminders.close.body', { date: format.formatWeekdayDate(reminder.closeDay) }),
    route: `/payslips/${toIsoDate(reminder.closeDay)}`,
  };
}

function describeEvent(
  { event }: EventReminder,
  timeZone: string,
  format: Formatter
): NotificationContent {
  const date = format.formatWeekdayDate(toDayNumber(event.startDate));
  const time = event.time ? formatZonedTime(event.time, timeZone, format) : t('reminders.allDay');
  return {
    title: event.title,
    body: t('reminders.eventBody', { date, time }),
    route: `/calendar?date=${event.startDate}`,
  };
}
