import memoize from 'lodash/memoize';
import once from 'lodash/once';

import type { DeviceLocale } from './deviceLocale';

import {
  type DayNumber,
  type DayRange,
  fromDateParts,
  getDateParts,
  MILLISECONDS_PER_DAY,
} from '~/domain/dates';

type FormatDay = (day: DayNumber) => string;

export interface DateFormatter {
  /** `25 Mar` */
  formatDate: FormatDay;
  /** `Thu 25 Mar` */
  formatWeekdayDate: FormatDay;
  /** `Thursday 25 March` */
  formatLongDate: FormatDay;
  /** `March` */
  formatMonth: FormatDay;
  /** `Mar` */
  formatShortMonth: FormatDay;
  /** `March 2027` */
  formatMonthYear: FormatDay;
  /** `Thu` */
  formatWeekday: FormatDay;
  /** `26 Jan – 5 Feb`, `7–25 Feb` */
  formatDayRange(range: DayRange): string;
  /** Formats `hh:mm` for the phone's 12- or 24-hour clock. */
  formatTime(time: string): string;
  /** `10 Mar, 14:05`, in the phone's time zone. */
  formatTimestamp(timestampMs: number): string;
}

/** Replaces the spaces beside the day of the month with no-break spaces. */
function preventLineBreaks(dateText: string): string {
  return dateText.replace(/ ?\b\d{1,2}\b\.? ?/, (dayText) => dayText.replace(/ /g, '\u00A0'));
}

export function createDateFormatter(locale: DeviceLocale, currentYear: number): DateFormatter {
  // Hermes on iOS ignores the `calendar` option, so the tag selects the Gregorian calendar.
  const languageTag = `${locale.languageTag}-u-ca-gregory`;

  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built on first use.
  function createFormat(options: Intl.DateTimeFormatOptions): (timestampMs: number) => string {
    const getFormat = once(
      () =>
        new Intl.DateTimeFormat(languageTag, {
          timeZone: 'UTC',
          ...options,
        })
    );
    return (timestampMs) => getFormat().format(timestampMs);
  }

  function createDayFormat(options: Intl.DateTimeFormatOptions): FormatDay {
    const format = createFormat(options);
    return memoize((day: DayNumber) => {
      const text = format(day * MILLISECONDS_PER_DAY);
      return options.month === 'short' ? preventLineBreaks(text) : text;
    });
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): FormatDay {
    const formatWithoutYear = createDayFormat(options);
    const formatWithYear = createDayFormat({ ...options, year: 'numeric' });
    return (day) =>
      getDateParts(day).year === currentYear ? formatWithoutYear(day) : formatWithYear(day);
  }

  const clockOptions = {
    hour: locale.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  } as const;
  const formatClockTime = createFormat(clockOptions);
  const formatDate = createDateFormat({ day: 'numeric', month: 'short' });
  const formatDayAndMonth = createDayFormat({ day: 'numeric', month: 'short' });
  const isDayBeforeMonth = once(() =>
    formatDate(fromDateParts(currentYear, 1, 25)).startsWith('25')
  );

  function formatDayRange({ startDay, endDay }: DayRange): string {
    if (startDay === endDay) {
      return formatDate(endDay);
    }
    const start = getDateParts(startDay);
    const end = getDateParts(endDay);
    if (start.year === end.year && start.month === end.month && isDayBeforeMonth()) {
      return `${start.dayOfMonth}–${formatDate(endDay)}`;
    }
    const formatStart = start.year === end.year ? formatDayAndMonth : formatDate;
    return `${formatStart(startDay)} – ${formatDate(endDay)}`;
  }

  return {
    formatDate,
    formatWeekdayDate: createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatLongDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: createDayFormat({ month: 'long' }),
    formatShortMonth: createDayFormat({ month: 'short' }),
    formatMonthYear: createDayFormat({ month: 'long', year: 'numeric' }),
    formatWeekday: createDayFormat({ weekday: 'short' }),
    formatDayRange,
    formatTime: (time) => formatClockTime(Date.parse(`2000-01-01T${time}:00Z`)),
    formatTimestamp: createFormat({
      day: 'numeric',
      month: 'short',
      ...clockOptions,
      timeZone: locale.timeZone,
    }),
  };
}
