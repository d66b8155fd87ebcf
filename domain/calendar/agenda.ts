import sortBy from 'lodash/sortBy';

import { listEvents } from './events';
import { listHolidays, type Holiday } from './holiday';

import type { Amount } from '~/domain/amounts';
import {
  getRecordRange,
  isDayInRange,
  toDayNumber,
  type DayNumber,
  type DayRange,
} from '~/domain/dates';
import {
  getAffectedBalance,
  getBalance,
  listCloses,
  listSegments,
  type BalanceKind,
  type DaySegment,
  type Ledger,
} from '~/domain/ledger';
import type { Adjustment, CalendarEvent, CashOut } from '~/types/records';

/** A balance at the end of an item's last day. */
export interface ItemBalance {
  kind: BalanceKind;
  amount: Amount;
}

/** One dated thing on the calendar. `balance` is null before the opening day. */
export type AgendaItem = DayRange &
  (
    | { type: 'segment'; segment: DaySegment; balance: ItemBalance | null }
    | { type: 'close'; balance: ItemBalance | null }
    | { type: 'cashOut'; record: CashOut }
    | { type: 'adjustment'; record: Adjustment }
    | { type: 'event'; record: CalendarEvent }
    | { type: 'holiday'; holiday: Holiday }
  );

/** Returns everything that shares a day with `range`, by start day. Items are not clipped. */
export function listAgendaItems(
  ledger: Ledger,
  holidays: readonly Holiday[],
  range: DayRange
): AgendaItem[] {
  const { events, cashOuts, adjustments } = ledger.account;
  const isInRange = ({ date }: { date: string }): boolean => isDayInRange(toDayNumber(date), range);

  const items: AgendaItem[] = [
    ...listSegments(ledger.segments, range).map((segment) => createSegmentItem(ledger, segment)),
    ...listHolidays(holidays, range).map((holiday) => ({
      ...getDateRange(holiday),
      type: 'holiday' as const,
      holiday,
    })),
    ...listEvents(events, range).map((record) => ({
      ...getRecordRange(record),
      type: 'event' as const,
      record,
    })),
    ...adjustments
      .filter(isInRange)
      .map((record) => ({ ...getDateRange(record), type: 'adjustment' as const, record })),
    ...cashOuts
      .filter(isInRange)
      .map((record) => ({ ...getDateRange(record), type: 'cashOut' as const, record })),
    ...listCloses(ledger.schedule, range).map((day) => ({
      startDay: day,
      endDay: day,
      type: 'close' as const,
      balance: getItemBalance(ledger, 'daysOff', day),
    })),
  ];
  return sortBy(items, 'startDay');
}

function createSegmentItem(ledger: Ledger, segment: DaySegment): AgendaItem {
  const { startDay, endDay, entry } = segment;
  const balance = getItemBalance(ledger, getAffectedBalance(entry), endDay);
  return { startDay, endDay, type: 'segment', segment, balance };
}

function getItemBalance(ledger: Ledger, kind: BalanceKind, day: DayNumber): ItemBalance | null {
  return day < ledger.openingDay ? null : { kind, amount: getBalance(ledger, kind, day) };
}

function getDateRange({ date }: { date: string }): DayRange {
  return getRecordRange({ startDate: date, endDate: date });
}
