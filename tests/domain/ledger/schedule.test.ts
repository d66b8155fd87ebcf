import { formatRange, parseRange } from './support';

import { toDecimalString } from '~/domain/amounts';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import {
  buildPaySchedule,
  getNextClose,
  getPayRules,
  getPeriod,
  getPreviousClose,
  isCloseDay,
  listCloses,
} from '~/domain/ledger';
import { buildPayRuleChange, buildProfile } from '~/tests/support/builders';
import type { PayRuleChange } from '~/types/records';

describe('pay rules', () => {
  function getRate(changes: PayRuleChange[], date: string) {
    const schedule = buildPaySchedule(buildProfile({ accrualRate: '0.5' }), changes);
    return toDecimalString(getPayRules(schedule, toDayNumber(date)).accrualRate);
  }
  const promotion = buildPayRuleChange({ effectiveDate: '2027-07-01', accrualRate: '1.5' });

  test('the profile applies before the first change', () => {
    expect(getRate([promotion], '2027-06-30')).toBe('0.5');
  });

  test('a change applies from its effective date', () => {
    expect(getRate([promotion], '2027-07-01')).toBe('1.5');
  });

  test('of two changes on one date, the one edited later applies', () => {
    const laterEdit = buildPayRuleChange({ accrualRate: '2', updatedAt: '2027-01-01T00:00:00.5Z' });
    expect(getRate([promotion, laterEdit], '2027-07-01')).toBe('2');
  });

  test('of two changes edited at the same time, the one with the lower id applies', () => {
    const higherId = buildPayRuleChange({ accrualRate: '2' });
    expect(getRate([higherId, promotion], '2027-07-01')).toBe('1.5');
  });
});

describe('closes', () => {
  const monthly = buildPaySchedule(buildProfile({ closeDayOfMonth: 25 }));
  const fourWeekly = {
    periodType: 'interval',
    periodDays: 28,
    periodAnchor: '2027-03-05',
  } as const;

  test('close day 31 falls on the last day of a shorter month', () => {
    const schedule = buildPaySchedule(buildProfile({ closeDayOfMonth: 31 }));
    const closeDays = listCloses(schedule, parseRange('2028-01-01', '2028-04-30'));
    expect(closeDays.map(toIsoDate)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });

  test('interval closes fall before, on and after the anchor', () => {
    const schedule = buildPaySchedule(buildProfile(fourWeekly));
    const closeDays = listCloses(schedule, parseRange('2027-02-01', '2027-04-15'));
    expect(closeDays.map(toIsoDate)).toEqual(['2027-02-05', '2027-03-05', '2027-04-02']);
  });

  test('on a close day, the next close is that day', () => {
    expect(toIsoDate(getNextClose(monthly, toDayNumber('2027-03-25')))).toBe('2027-03-25');
  });

  test('on a close day, the previous close is a period earlier', () => {
    expect(toIsoDate(getPreviousClose(monthly, toDayNumber('2027-01-25')))).toBe('2026-12-25');
  });

  test('a period runs from the day after one close through the next', () => {
    expect(formatRange(getPeriod(monthly, toDayNumber('2027-03-26')))).toBe(
      '2027-03-26..2027-04-25'
    );
  });

  describe('after a change of pay period', () => {
    const change = buildPayRuleChange({ ...fourWeekly, effectiveDate: '2027-03-20' });
    const schedule = buildPaySchedule(buildProfile({ closeDayOfMonth: 25 }), [change]);

    test('a close of the old rules is no longer one', () => {
      expect(isCloseDay(schedule, toDayNumber('2027-03-25'))).toBe(false);
    });

    test.each(['2027-03-01', '2027-03-30'])('the period of %s spans both rules', (date) => {
      expect(formatRange(getPeriod(schedule, toDayNumber(date)))).toBe('2027-02-26..2027-04-02');
    });
  });
});
