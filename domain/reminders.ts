import { millisecondsInMinute } from 'date-fns/constants';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import sortBy from 'lodash/sortBy';

import { MILLISECONDS_PER_DAY, toIsoDate, type DayNumber } from './dates';
import { buildPaySchedule, getNextClose } from './ledger';

import type { Account, CalendarEvent } from '~/types/records';

/** Android's limit on scheduled notifications. */
export const MAX_REMINDER_COUNT = 50;
/** The time of a period-close reminder, and the time from which an all-day event counts. */
export const DEFAULT_REMINDER_TIME = '09:00';

export interface CloseReminder {
  kind: 'periodClose';
  timestampMs: number;
  closeDay: DayNumber;
  leadDays: number;
}

export interface EventReminder {
  kind: 'event';
  timestampMs: number;
  event: CalendarEvent;
}

export type Reminder = CloseReminder | EventReminder;

export type ReminderRecords = Pick<Account, 'profile' | 'events' | 'payRuleChanges'>;

type EventTiming = Pick<CalendarEvent, 'startDate' | 'time' | 'reminderOffsetMin'>;

/**
 * Returns the soonest reminders after `nowMs`, soonest first and at most `MAX_REMINDER_COUNT`.
 * The earliest close reminder is always among them, however many events precede it.
 */
export function getExpectedReminders(records: ReminderRecords, nowMs: number): Reminder[] {
  const closeReminders = listCloseReminders(records, nowMs);
  const reserved = closeReminders.slice(0, 1);
  const others = sortByTime([...closeReminders.slice(1), ...listEventReminders(records, nowMs)]);
  return sortByTime([...reserved, ...others].slice(0, MAX_REMINDER_COUNT));
}

/** Converts an ISO date and an `hh:mm` wall-clock time in `timeZone` to an instant. */
export function getZonedTimestampMs(isoDate: string, time: string, timeZone: string): number {
  // A string argument, unlike a Date, is not interpreted in the device's time zone first.
  return fromZonedTime(`${isoDate}T${time}:00`, timeZone).getTime();
}

/** Returns null when the event has no reminder. */
export function getEventReminderMs(event: EventTiming, timeZone: string): number | null {
  if (event.reminderOffsetMin === null) return null;
  const time = event.time ?? DEFAULT_REMINDER_TIME;
  const startMs = getZonedTimestampMs(event.startDate, time, timeZone);
  return startMs - event.reminderOffsetMin * millisecondsInMinute;
}

function listCloseReminders(
  { profile, payRuleChanges }: ReminderRecords,
  nowMs: number
): CloseReminder[] {
  if (!profile.closeReminderOn) return [];
  const schedule = buildPaySchedule(profile, payRuleChanges);
  const { closeReminderLeadDays: leadDays, timeZone } = profile;

  const reminders: CloseReminder[] = [];
  let closeDay = getNextClose(schedule, getEarliestCurrentDay(nowMs));
  while (reminders.length < MAX_REMINDER_COUNT) {
    const reminderDate = toIsoDate(closeDay - leadDays);
    const timestampMs = getZonedTimestampMs(reminderDate, DEFAULT_REMINDER_TIME, timeZone);
    if (Number.isNaN(timestampMs)) throw new RangeError(`Unsupported timeZone=${timeZone}`);
    if (timestampMs > nowMs) {
      reminders.push({ kind: 'periodClose', timestampMs, closeDay, leadDays });
    }
    closeDay = getNextClose(schedule, closeDay + 1);
  }
  return reminders;
}

function listEventReminders({ profile, events }: ReminderRecords, nowMs: number): EventReminder[] {
  if (!profile.eventRemindersOn) return [];
  // A time zone conversion is slow, so events on earlier dates are excluded without one.
  const earliestDate = toIsoDate(getEarliestCurrentDay(nowMs));

  return events
    .filter((event) => event.startDate >= earliestDate)
    .flatMap((event): EventReminder[] => {
      const timestampMs = getEventReminderMs(event, profile.timeZone);
      const isUpcoming = timestampMs !== null && timestampMs > nowMs;
      return isUpcoming ? [{ kind: 'event', timestampMs, event }] : [];
    });
}

/** Returns a day that is not later than the date at `nowMs` in any time zone. */
function getEarliestCurrentDay(nowMs: number): DayNumber {
  return Math.floor(nowMs / MILLISECONDS_PER_DAY) - 1;
}

function sortByTime(reminders: Reminder[]): Reminder[] {
  return sortBy(reminders, 'timestampMs');
}
