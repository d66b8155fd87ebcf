import { buildTestLedger, parseRange, readBalance } from './support';

import { toAmount } from '~/domain/amounts';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import { findNegativeClose, getLowestBalance, getOpeningEffect } from '~/domain/ledger';
import {
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildPayRuleChange,
  buildTrip,
} from '~/tests/support/builders';

describe('days off', () => {
  const trip = buildTrip({
    startDate: '2027-03-01',
    endDate: '2027-03-14',
    travelOutDays: 1,
    travelBackDays: 1,
  });

  test('days on board earn and travel days do not', () => {
    expect(readBalance(buildTestLedger('2027-03-20', { trips: [trip] }), 'daysOff')).toBe('12');
  });

  test('a trip in progress has earned its days through today', () => {
    expect(readBalance(buildTestLedger('2027-03-08', { trips: [trip] }), 'daysOff')).toBe('7');
  });

  test('a day in the middle of a past run has its own balance', () => {
    const ledger = buildTestLedger('2027-06-01', { trips: [trip] });
    expect(readBalance(ledger, 'daysOff', '2027-03-03')).toBe('2');
  });

  test('a six-decimal rate accumulates exactly', () => {
    const ledger = buildTestLedger('2027-03-20', {
      profile: { accrualRate: '0.666667' },
      trips: [trip],
    });
    expect(readBalance(ledger, 'daysOff')).toBe('8.000004');
  });

  test('a new rate applies from its date and leaves earlier days alone', () => {
    const ledger = buildTestLedger('2027-12-31', {
      profile: { accrualRate: '0.5' },
      trips: [buildTrip({ startDate: '2027-06-11', endDate: '2027-07-20' })],
      payRuleChanges: [buildPayRuleChange({ effectiveDate: '2027-07-01', accrualRate: '1' })],
    });
    expect(readBalance(ledger, 'daysOff')).toBe('30');
  });

  test.each([
    ['earns', '4.5'],
    ['neutral', '0'],
    ['uses', '-3'],
  ] as const)('three days of an activity with effect "%s" give %s', (effect, expectedBalance) => {
    const ledger = buildTestLedger('2027-03-31', {
      profile: { accrualRate: '1.5' },
      activities: [buildActivity({ effect })],
    });
    expect(readBalance(ledger, 'daysOff')).toBe(expectedBalance);
  });

  test('a date in two trips counts once', () => {
    const trips = [
      buildTrip({ startDate: '2027-03-01', endDate: '2027-03-10' }),
      buildTrip({ startDate: '2027-03-06', endDate: '2027-03-15' }),
    ];
    expect(readBalance(buildTestLedger('2027-03-31', { trips }), 'daysOff')).toBe('15');
  });

  test('a cash-out subtracts its days', () => {
    const ledger = buildTestLedger('2027-03-31', { cashOuts: [buildCashOut({ days: '2.5' })] });
    expect(readBalance(ledger, 'daysOff')).toBe('-2.5');
  });
});

describe('vacation', () => {
  const profile = { openingDate: '2027-01-01', vacationPerPeriod: '2.08' };

  test.each([
    ['2027-01-24', '0'],
    ['2027-01-25', '2.08'],
    ['2027-03-01', '4.16'],
  ])('on %s the closes have credited %s', (today, expectedBalance) => {
    expect(readBalance(buildTestLedger(today, { profile }), 'vacation')).toBe(expectedBalance);
  });

  test('credits continue after the horizon', () => {
    const ledger = buildTestLedger('2027-01-10', { profile });
    expect(readBalance(ledger, 'vacation', '2027-12-31')).toBe('24.96');
  });

  test('vacation days use vacation and not days off', () => {
    const ledger = buildTestLedger('2027-03-31', { leaves: [buildLeave({ kind: 'vacation' })] });
    expect([readBalance(ledger, 'vacation'), readBalance(ledger, 'daysOff')]).toEqual(['-5', '0']);
  });
});

describe('opening from a payslip', () => {
  const profile = {
    openingDate: '2027-03-25',
    openingFromPayslip: true,
    openingDaysOff: '8',
    vacationPerPeriod: '2',
  };

  test('only the days after the payslip count', () => {
    const trips = [buildTrip({ startDate: '2027-03-15', endDate: '2027-03-28' })];
    expect(readBalance(buildTestLedger('2027-03-31', { profile, trips }), 'daysOff')).toBe('11');
  });

  test('a cash-out on the payslip date is not counted', () => {
    const cashOuts = [buildCashOut({ date: '2027-03-25' })];
    expect(readBalance(buildTestLedger('2027-03-31', { profile, cashOuts }), 'daysOff')).toBe('8');
  });

  test("the payslip's own close is not credited again", () => {
    expect(readBalance(buildTestLedger('2027-03-31', { profile }), 'vacation')).toBe('0');
  });

  test('an earlier date has the opening balance', () => {
    const ledger = buildTestLedger('2027-03-31', { profile });
    expect(readBalance(ledger, 'daysOff', '2026-01-01')).toBe('8');
  });

  test('an entry across the payslip date reports its uncounted days', () => {
    const ledger = buildTestLedger('2027-03-31', { profile });
    expect(getOpeningEffect(ledger, parseRange('2027-03-20', '2027-04-02'))).toEqual({
      uncountedRange: parseRange('2027-03-20', '2027-03-25'),
      addedVacation: 0,
    });
  });
});

describe('opening before the first entry', () => {
  const profile = { openingDate: '2027-06-01', vacationPerPeriod: '2' };

  test('an entry before setup moves the opening to the day before it', () => {
    const adjustments = [buildAdjustment({ date: '2027-03-20' })];
    const ledger = buildTestLedger('2027-06-01', { profile, adjustments });
    expect(toIsoDate(ledger.openingDay)).toBe('2027-03-19');
  });

  test('an entry before the opening reports the credits that it would add', () => {
    const ledger = buildTestLedger('2027-06-01', { profile });
    expect(getOpeningEffect(ledger, parseRange('2027-03-25', '2027-04-02'))).toEqual({
      uncountedRange: null,
      addedVacation: toAmount('6'),
    });
  });

  test('an entry after the opening adds no credits', () => {
    const ledger = buildTestLedger('2027-06-01', { profile });
    expect(getOpeningEffect(ledger, parseRange('2027-06-02', '2027-07-30')).addedVacation).toBe(0);
  });
});

describe('projections', () => {
  const leaves = [buildLeave({ startDate: '2027-03-21', endDate: '2027-03-30' })];

  test('the first future close below zero is found', () => {
    const ledger = buildTestLedger('2027-03-01', { profile: { openingDaysOff: '5' }, leaves });
    expect(findNegativeClose(ledger, 'daysOff')).toEqual({
      day: toDayNumber('2027-04-25'),
      balance: toAmount('-5'),
    });
  });

  test('a close below zero in the past is not reported', () => {
    const adjustments = [buildAdjustment({ date: '2027-04-01', amount: '10' })];
    expect(
      findNegativeClose(buildTestLedger('2027-04-02', { leaves, adjustments }), 'daysOff')
    ).toBeNull();
  });

  test('the lowest balance may be on the day before an adjustment', () => {
    const adjustments = [buildAdjustment({ date: '2027-03-30', amount: '10' })];
    const ledger = buildTestLedger('2027-03-01', { leaves, adjustments });
    expect(getLowestBalance(ledger, 'daysOff', parseRange('2027-03-01', '2027-04-25'))).toEqual({
      day: toDayNumber('2027-03-29'),
      balance: toAmount('-9'),
    });
  });
});
