import { getAttention } from '~/domain/attention';
import { toDayNumber } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { buildAccount, buildLeave, buildPayslipCheck, buildTrip } from '~/tests/support/builders';

function getAttentionOn(date, overrides) {
  return getAttention(buildLedger(buildAccount(overrides), toDayNumber(date)));
}

describe('getAttention', () => {
  test('reports a finished last trip only as unlogged days', () => {
    expect(getAttentionOn('2027-03-20', { trips: [buildTrip()] })).toMatchObject({
      unloggedDayCount: 6,
      tripWithoutLeave: null,
    });
  });

  test('reports a vacation balance below zero', () => {
    const leaves = [buildLeave({ kind: 'vacation' })];

    expect(getAttentionOn('2027-03-10', { leaves }).negativeCloses).toMatchObject([
      { kind: 'vacation', day: toDayNumber('2027-03-25') },
    ]);
  });

  test('skips a close that rounds to zero and reports the next one below zero', () => {
    const profile = { openingVacation: '4.999996' };
    const leaves = [
      buildLeave({ kind: 'vacation' }),
      buildLeave({ kind: 'vacation', startDate: '2027-04-01', endDate: '2027-04-02' }),
    ];

    expect(getAttentionOn('2027-03-10', { profile, leaves }).negativeCloses).toMatchObject([
      { kind: 'vacation', day: toDayNumber('2027-04-25') },
    ]);
  });

  test('omits a differing check of the last close', () => {
    const payslipChecks = [buildPayslipCheck({ daysOff: '5' })];

    expect(getAttentionOn('2027-03-28', { payslipChecks }).differingCloseDay).toBeNull();
  });
});
