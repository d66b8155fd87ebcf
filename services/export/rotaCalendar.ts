import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { createEvents, type DateArray, type EventAttributes } from 'ics';

import {
  getDateParts,
  getRecordRange,
  toIsoDate,
  type DayNumber,
  type DayRange,
} from '~/domain/dates';
import { listRangeEntries, type RangeEntry } from '~/domain/ledger';
import { getZonedTimestampMs } from '~/domain/reminders';
import { t } from '~/locales';
import type { Account, CalendarEvent, Trip } from '~/types/records';

const PRODUCT_ID = '-//Shoredays//Rota//EN';

/** Returns an iCalendar file with one event for each trip, leave, activity and personal event. */
export function buildRotaCalendar(account: Account, timeZone: string, nowMs: number): string {
  const events = [
    ...listRangeEntries(account).map(convertEntry),
    ...account.events.map((event) => convertEvent(event, timeZone)),
  ];
  const { error, value } = createEvents(
    events.map((event) => ({ ...event, timestamp: nowMs })),
    { productId: PRODUCT_ID, calName: t('export.calendar.name') }
  );
  if (!value) throw new Error('ics.createEvents rejected the events', { cause: error });
  return value;
}

function convertEntry(entry: RangeEntry): EventAttributes {
  const isTrip = entry.recordType === 'trip';
  const travelLines = isTrip ? describeTravel(entry.record) : [];
  return {
    ...getIdentity(entry.record),
    ...getAllDayDates(entry),
    title: isTrip ? t('export.calendar.trip') : t(`common.entryKinds.${entry.record.kind}`),
    description: normalizeText([...travelLines, entry.record.note].filter(Boolean).join('\n')),
    // A rota that is imported into someone else's calendar must not mark them as busy.
    transp: 'TRANSPARENT',
  };
}

function convertEvent(event: CalendarEvent, timeZone: string): EventAttributes {
  const attributes = {
    ...getIdentity(event),
    title: normalizeText(event.title),
    description: normalizeText(event.note),
  };
  const range = getRecordRange(event);
  if (event.time === null) return { ...attributes, ...getAllDayDates(range) };

  const start = getZonedTimestampMs(event.startDate, event.time, timeZone);
  const endOfLastDay =
    getZonedTimestampMs(toIsoDate(range.endDay + 1), '00:00', timeZone) - millisecondsInSecond;
  // The record has no end time: a one-day event gets an hour, a longer one all of its last day.
  const isSingleDay = range.startDay === range.endDay;
  const end = isSingleDay ? Math.min(start + millisecondsInHour, endOfLastDay) : endOfLastDay;
  return { ...attributes, start, end };
}

/** A calendar app replaces an imported event that has the same UID and a lower SEQUENCE. */
function getIdentity(record: { id: string; updatedAt: string }): { uid: string; sequence: number } {
  return {
    uid: `${record.id}@shoredays`,
    sequence: Math.floor(Date.parse(record.updatedAt) / millisecondsInMinute),
  };
}

/** In iCalendar the end of an all-day event is exclusive. */
function getAllDayDates({ startDay, endDay }: DayRange): { start: DateArray; end: DateArray } {
  return { start: toDateArray(startDay), end: toDateArray(endDay + 1) };
}

function toDateArray(day: DayNumber): DateArray {
  const { year, month, dayOfMonth } = getDateParts(day);
  return [year, month, dayOfMonth];
}

function describeTravel({ travelOutDays, travelBackDays }: Trip): string[] {
  return [
    travelOutDays > 0 ? t('export.calendar.travelOut', { count: travelOutDays }) : '',
    travelBackDays > 0 ? t('export.calendar.travelBack', { count: travelBackDays }) : '',
  ];
}

/** iCalendar text allows no control character except tab and LF, and `ics` escapes only LF. */
function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -\uffff]/g, ' ');
}
