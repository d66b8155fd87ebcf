import * as fc from 'fast-check';

import { formatRange, MONDAY, SUNDAY, toMonth, toRange } from './support';

import {
  clampMonth,
  getMonthRange,
  listWeeks,
  MAX_MONTH,
  MIN_MONTH,
} from '~/domain/calendar/months';
import { getDayAtPoint, getRangeBetween } from '~/domain/calendar/selection';
import { getWeekday, isDayInRange, toIsoDate } from '~/domain/dates';

describe('months', () => {
  it('ends February on the 29th in a leap year', () => {
    expect(formatRange(getMonthRange(toMonth('2028-02')))).toBe('2028-02-01/2028-02-29');
  });

  it('follows December with January of the next year', () => {
    expect(formatRange(getMonthRange(toMonth('2027-12') + 1))).toBe('2028-01-01/2028-01-31');
  });

  it('clamps a month to the years in which a record can be dated', () => {
    expect(clampMonth(toMonth('1999-12'))).toBe(toMonth('2000-01'));
    expect(clampMonth(toMonth('2100-01'))).toBe(toMonth('2099-12'));
  });
});

describe('listWeeks', () => {
  it('starts on the given first weekday', () => {
    expect(formatRange(listWeeks(toMonth('2027-03'), MONDAY)[0])).toBe('2027-03-01/2027-03-07');
    expect(formatRange(listWeeks(toMonth('2027-03'), SUNDAY)[0])).toBe('2027-02-28/2027-03-06');
  });

  it.each([
    ['2027-02', 4],
    ['2027-03', 5],
    ['2027-08', 6],
  ])('covers %s with %i weeks', (month, weekCount) => {
    expect(listWeeks(toMonth(month), MONDAY)).toHaveLength(weekCount);
  });

  it('has the first day of any month in the first week and the last day in the last', () => {
    const months = fc.integer({ min: MIN_MONTH, max: MAX_MONTH });
    fc.assert(
      fc.property(months, fc.integer({ min: 0, max: 6 }), (month, firstWeekday) => {
        const weeks = listWeeks(month, firstWeekday);
        const { startDay, endDay } = getMonthRange(month);
        expect(getWeekday(weeks[0].startDay)).toBe(firstWeekday);
        expect(isDayInRange(startDay, weeks[0])).toBe(true);
        expect(isDayInRange(endDay, weeks.at(-1))).toBe(true);
      }),
      { seed: 5 }
    );
  });
});

describe('selection', () => {
  const getDateAtPoint = (x, y, range = toRange('2027-03-01', '2027-04-04')) =>
    toIsoDate(getDayAtPoint({ x, y }, { width: 350, height: 300 }, range));

  it('orders a range that was selected backwards', () => {
    expect(getRangeBetween(9, 3)).toEqual({ startDay: 3, endDay: 9 });
  });

  it('maps a point to the day of its row and column', () => {
    expect(getDateAtPoint(125, 70)).toBe('2027-03-10');
  });

  it('maps a point outside the grid to the nearest cell', () => {
    expect(getDateAtPoint(-20, -20)).toBe('2027-03-01');
    expect(getDateAtPoint(400, 70)).toBe('2027-03-14');
    expect(getDateAtPoint(350, 900)).toBe('2027-04-04');
  });

  it('never selects a day before 2000', () => {
    expect(getDateAtPoint(0, 0, toRange('1999-12-27', '2000-02-06'))).toBe('2000-01-01');
  });
});
