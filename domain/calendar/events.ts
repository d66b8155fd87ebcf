import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { toRecordDates, type DayRange } from '~/domain/dates';
import { checkDateRange, dateSchema, noteSchema, titleSchema } from '~/domain/input';
import { DEFAULT_REMINDER_TIME } from '~/domain/reminders';
import type { CalendarEvent } from '~/types/records';

/** At the time, then 1 hour, 1 day and 1 week before. */
const PRESET_REMINDER_OFFSETS_MIN = [0, 60, 1440, 10_080];

/** The form keeps `time` while `allDay` is on, so that switching it off restores the time. */
export const eventFormSchema = z
  .object({
    title: titleSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    allDay: z.boolean(),
    time: z.string(),
    reminderOffsetMin: z.number().nullable(),
    note: noteSchema,
  })
  .superRefine(checkDateRange)
  .transform((values) => ({ ...values, time: values.allDay ? null : values.time }));

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFields = z.output<typeof eventFormSchema>;

export function toEventFormValues(event: EventFields): EventFormValues {
  const { title, startDate, endDate, allDay, reminderOffsetMin, note } = event;
  const time = event.time ?? DEFAULT_REMINDER_TIME;
  return { title, startDate, endDate, allDay, time, reminderOffsetMin, note };
}

/** Returns the presets plus `storedOffsetMin`, which may be any whole number, in ascending order. */
export function listReminderOffsets(storedOffsetMin: number | null): number[] {
  return sortBy([...new Set([...PRESET_REMINDER_OFFSETS_MIN, storedOffsetMin ?? 0])]);
}

/** Returns the events that share a day with `range`, by start date, all-day ones first. */
export function listEvents(events: readonly CalendarEvent[], range: DayRange): CalendarEvent[] {
  const { startDate, endDate } = toRecordDates(range);
  return sortBy(
    events.filter((event) => event.startDate <= endDate && event.endDate >= startDate),
    ['startDate', (event) => event.time ?? '', 'title']
  );
}
