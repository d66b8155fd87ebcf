import { toAmount } from '~/domain/amounts';
import { toDayNumber } from '~/domain/dates';
import { findCashOutRisk, previewEntry, previewRangeEntry } from '~/domain/editing/previews';
import { buildLedger, getSafeCashOut } from '~/domain/ledger';
import {
  buildAccount,
  buildActivity,
  buildCashOut,
  buildLeave,
  buildPayRuleChange,
  buildTrip,
} from '~/tests/support/builders';

function createLedger(records: Parameters<typeof buildAccount>[0] = {}) {
  return buildLedger(buildAccount(records), toDayNumber('2027-03-10'));
}

describe('previewEntry', () => {
  test('prices each day of a trip at the rate in force on that day', () => {
    const payRuleChanges = [buildPayRuleChange({ effectiveDate: '2027-03-11', accrualRate: '2' })];

    const preview = previewEntry(createLedger({ payRuleChanges }), {
      recordType: 'trip',
      record: buildTrip(),
    });

    expect(preview.change).toBe(toAmount('18'));
  });

  test('counts an edited record once', () => {
    const trip = buildTrip();

    const preview = previewEntry(createLedger({ trips: [trip] }), {
      recordType: 'trip',
      record: { ...trip, endDate: '2027-03-12' },
    });

    expect(preview.result).toEqual({ day: toDayNumber('2027-03-12'), balance: toAmount('12') });
  });

  test('dates the result on the payslip for a record that precedes it', () => {
    const profile = { openingFromPayslip: true, openingDate: '2027-03-25', openingDaysOff: '4' };

    const preview = previewEntry(createLedger({ profile }), {
      recordType: 'trip',
      record: buildTrip(),
    });

    expect(preview.result).toEqual({ day: toDayNumber('2027-03-25'), balance: toAmount('4') });
  });

  test('ignores a negative close before the leave starts', () => {
    const ledger = createLedger({
      profile: { openingDaysOff: '-3' },
      trips: [buildTrip({ startDate: '2027-04-01', endDate: '2027-04-14' })],
    });
    const record = buildLeave({ startDate: '2027-04-15', endDate: '2027-04-19' });

    expect(previewEntry(ledger, { recordType: 'leave', record }).negativeClose).toBeNull();
  });
});

test('previewRangeEntry gives the balance after room is made', () => {
  const ledger = createLedger({ leaves: [buildLeave()] });
  const record = buildActivity({ effect: 'earns', startDate: '2027-03-16', endDate: '2027-03-17' });

  const preview = previewRangeEntry(ledger, { recordType: 'activity', record });

  expect(preview.entry?.result.balance).toBe(toAmount('1'));
});

describe('findCashOutRisk', () => {
  // The balance is 10 today, 5 on 19 March and 9 at the 25 March close.
  const ledger = createLedger({
    profile: { openingDaysOff: '10' },
    leaves: [buildLeave()],
    trips: [buildTrip({ startDate: '2027-03-20', endDate: '2027-03-23' })],
  });

  function findRisk(days: string) {
    const record = buildCashOut({ date: '2027-03-10', days });
    const preview = previewEntry(ledger, { recordType: 'cashOut', record });
    return findCashOutRisk(getSafeCashOut(ledger), preview);
  }

  test('finds none while no day is below zero', () => {
    expect(findRisk('5')).toBeNull();
  });

  test('assesses the whole safe figure before an amount is typed', () => {
    expect(findCashOutRisk(getSafeCashOut(ledger), null)).toMatchObject({
      type: 'dip',
      amount: toAmount('9'),
      balance: toAmount('-4'),
    });
  });

  test('reports a dip between closes for a safe amount', () => {
    expect(findRisk('9')).toMatchObject({
      type: 'dip',
      day: toDayNumber('2027-03-19'),
      balance: toAmount('-4'),
    });
  });

  test('reports the limiting close for half a day more than is safe', () => {
    expect(findRisk('9.5')).toEqual({
      type: 'excess',
      day: toDayNumber('2027-03-25'),
      balance: toAmount('-0.5'),
    });
  });
});
