import memoize from 'lodash/memoize';

/** A calendar date as the number of days since 1970-01-01. It has no time and no time zone. */
export type DayNumber = number;

/** Consecutive days. Both `startDay` and `endDay` are included. */
export interface DayRange {
  startDay: DayNumber;
  endDay: DayNumber;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  dayOfMonth: number;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Converts `YYYY-MM-DD`. ECMAScript parses a date without a time as UTC on every device. */
export function toDayNumber(isoDate: string): DayNumber {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY;
}

export function toIsoDate(day: DayNumber): string {
  return toUtcMidnight(day).toISOString().slice(0, 10);
}

/** Returns whether `text` is `YYYY-MM-DD` and names a date that exists. */
export function isIsoDate(text: string): boolean {
  const day = toDayNumber(text);
  return Number.isInteger(day) && toIsoDate(day) === text;
}

export function getDateParts(day: DayNumber): DateParts {
  const date = toUtcMidnight(day);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** A `month` or `dayOfMonth` out of range carries over: month 13 is January of the next year. */
export function fromDateParts(year: number, month: number, dayOfMonth: number): DayNumber {
  return Date.UTC(year, month - 1, dayOfMonth) / MILLISECONDS_PER_DAY;
}

export function getDaysInMonth(year: number, month: number): number {
  return fromDateParts(year, month + 1, 1) - fromDateParts(year, month, 1);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: DayNumber): number {
  return toUtcMidnight(day).getUTCDay();
}

export function getRecordRange(record: { startDate: string; endDate: string }): DayRange {
  return { startDay: toDayNumber(record.startDate), endDay: toDayNumber(record.endDate) };
}

/** The inverse of `getRecordRange`. */
export function toRecordDates(range: DayRange): { startDate: string; endDate: string } {
  return { startDate: toIsoDate(range.startDay), endDate: toIsoDate(range.endDay) };
}

export function getDayCount(range: DayRange): number {
  return range.endDay - range.startDay + 1;
}

export function isDayInRange(day: DayNumber, range: DayRange): boolean {
  return range.startDay <= day && day <= range.endDay;
}

/** Returns the days that both ranges contain, or null when there are none. */
export function intersectRanges(first: DayRange, second: DayRange): DayRange | null {
  const startDay = Math.max(first.startDay, second.startDay);
  const endDay = Math.min(first.endDay, second.endDay);
  return startDay <= endDay ? { startDay, endDay } : null;
}

// Hermes on Android searches every time zone name each time a format is constructed.
const getNumericDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    })
);

/** Returns the calendar date in `timeZone` at `timestampMs`, whatever the device's time zone. */
export function getDayInTimeZone(timestampMs: number, timeZone: string): DayNumber {
  const parts = getNumericDateFormat(timeZone).formatToParts(timestampMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return fromDateParts(getPart('year'), getPart('month'), getPart('day'));
}

function toUtcMidnight(day: DayNumber): Date {
  return new Date(day * MILLISECONDS_PER_DAY);
}
