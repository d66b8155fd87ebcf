import { buildTestLedger } from './support';

import { toAmount } from '~/domain/amounts';
import { toDayNumber } from '~/domain/dates';
import { getSafeCashOut } from '~/domain/ledger';
import {
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';

const TODAY = '2027-03-01';
const profile = { openingDaysOff: '10' };

describe('the amount', () => {
  test.each([
    ['7.99', '7.5'],
    ['0.49', '0'],
    ['-4', '0'],
  ])('a balance of %s allows %s', (openingDaysOff, expectedAmount) => {
    const ledger = buildTestLedger(TODAY, { profile: { openingDaysOff } });
    expect(getSafeCashOut(ledger).amount).toBe(toAmount(expectedAmount));
  });

  test('planned leave limits it at the first close after that leave', () => {
    const leaves = [buildLeave({ startDate: '2027-05-01', endDate: '2027-05-06' })];
    expect(getSafeCashOut(buildTestLedger(TODAY, { profile, leaves }))).toMatchObject({
      amount: toAmount('4'),
      limitingCloseDay: toDayNumber('2027-05-25'),
    });
  });

  test('days not yet earned do not raise it', () => {
    const trips = [buildTrip({ startDate: '2027-03-05', endDate: '2027-03-20' })];
    expect(getSafeCashOut(buildTestLedger(TODAY, { profile, trips }))).toMatchObject({
      amount: toAmount('10'),
      limitingCloseDay: null,
    });
  });

  test('a later date includes the days earned until then', () => {
    const trips = [buildTrip({ startDate: '2027-03-05', endDate: '2027-03-20' })];
    const ledger = buildTestLedger(TODAY, { profile, trips });
    expect(getSafeCashOut(ledger, { fromDay: toDayNumber('2027-03-09') }).amount).toBe(
      toAmount('15')
    );
  });

  test('a date in the past starts from today', () => {
    const ledger = buildTestLedger('2027-03-31', { profile, leaves: [buildLeave()] });
    expect(getSafeCashOut(ledger, { fromDay: toDayNumber('2027-03-01') }).amount).toBe(
      toAmount('5')
    );
  });

  test('the cash-out being edited is left out', () => {
    const cashOut = buildCashOut({ days: '6' });
    const ledger = buildTestLedger(TODAY, { profile, cashOuts: [cashOut] });
    expect(getSafeCashOut(ledger, { excludedCashOutId: cashOut.id }).amount).toBe(toAmount('10'));
  });
});

describe('the caveats', () => {
  test('a plan that ends on a trip is flagged, even with a course after it', () => {
    const ledger = buildTestLedger(TODAY, { trips: [buildTrip()], activities: [buildActivity()] });
    expect(getSafeCashOut(ledger).isPlanEndingOnTrip).toBe(true);
  });

  test('a plan that ends on leave is not flagged', () => {
    const ledger = buildTestLedger(TODAY, { trips: [buildTrip()], leaves: [buildLeave()] });
    expect(getSafeCashOut(ledger).isPlanEndingOnTrip).toBe(false);
  });

  test('a dip below zero between closes is reported with the balance after the cash-out', () => {
    const ledger = buildTestLedger(TODAY, {
      profile,
      leaves: [buildLeave({ startDate: '2027-03-02', endDate: '2027-03-07' })],
      trips: [buildTrip({ startDate: '2027-03-08', endDate: '2027-03-25' })],
    });
    expect(getSafeCashOut(ledger).dip).toEqual({
      day: toDayNumber('2027-03-07'),
      balance: toAmount('-6'),
    });
  });

  test('a dip that rounds to zero is not reported', () => {
    const ledger = buildTestLedger(TODAY, {
      profile: { openingDaysOff: '0.499996' },
      leaves: [buildLeave({ startDate: '2027-03-02', endDate: '2027-03-02' })],
      adjustments: [buildAdjustment({ date: '2027-03-02', amount: '0.5' })],
      trips: [buildTrip({ startDate: '2027-03-08', endDate: '2027-03-25' })],
    });
    expect(getSafeCashOut(ledger).dip).toBeNull();
  });

  test('a balance that is lowest at a close has no dip', () => {
    const ledger = buildTestLedger(TODAY, { leaves: [buildLeave()] });
    expect(getSafeCashOut(ledger).dip).toBeNull();
  });
});
