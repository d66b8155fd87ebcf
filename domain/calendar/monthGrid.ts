import { clipBands, listBands, sumBands, type Band, type BandKind, type BandTotal } from './bands';
import { listEvents } from './events';
import { listHolidays, type Holiday } from './holiday';
import { getMonthRange, listDays, listWeeks, type MonthNumber } from './months';

import {
  getRecordRange,
  isDayInRange,
  toDayNumber,
  type DayNumber,
  type DayRange,
} from '~/domain/dates';
import { listCloses, type Ledger } from '~/domain/ledger';

export interface GridDay {
  day: DayNumber;
  kind: BandKind | null;
  /** True on the first day of a band in each week. */
  isBandStart: boolean;
  isInMonth: boolean;
  isToday: boolean;
  isClose: boolean;
  eventCount: number;
  holidayNames: string[];
}

export interface GridWeek extends DayRange {
  bands: Band[];
  days: GridDay[];
}

/** A month in whole weeks. The range includes the days of the adjacent months. */
export interface MonthGrid extends DayRange {
  monthRange: DayRange;
  weeks: GridWeek[];
  /** Counts only the days in `monthRange`. */
  totals: BandTotal[];
}

export function buildMonthGrid(
  ledger: Ledger,
  holidays: readonly Holiday[],
  month: MonthNumber,
  firstWeekday: number
): MonthGrid {
  const monthRange = getMonthRange(month);
  const weeks = listWeeks(month, firstWeekday);
  const gridRange = { startDay: weeks[0]!.startDay, endDay: weeks[weeks.length - 1]!.endDay };
  const bands = listBands(ledger, gridRange);
  const closeDays = listCloses(ledger.schedule, gridRange);
  const eventRanges = listEvents(ledger.account.events, gridRange).map(getRecordRange);
  const gridHolidays = listHolidays(holidays, gridRange);

  function buildDay(day: DayNumber, weekBands: Band[]): GridDay {
    const band = weekBands.find((candidate) => isDayInRange(day, candidate));
    return {
      day,
      kind: band?.kind ?? null,
      isBandStart: band?.startDay === day,
      isInMonth: isDayInRange(day, monthRange),
      isToday: day === ledger.today,
      isClose: closeDays.includes(day),
      eventCount: eventRanges.filter((range) => isDayInRange(day, range)).length,
      holidayNames: gridHolidays
        .filter((holiday) => toDayNumber(holiday.date) === day)
        .map((holiday) => holiday.name),
    };
  }

  return {
    ...gridRange,
    monthRange,
    weeks: weeks.map((week) => {
      const weekBands = clipBands(bands, week);
      const days = listDays(week).map((day) => buildDay(day, weekBands));
      return { ...week, bands: weekBands, days };
    }),
    totals: sumBands(clipBands(bands, monthRange)),
  };
}
