import mapValues from 'lodash/mapValues';

import { buildTestLedger, formatRange, formatRows, parseRange } from './support';

import { toAmount } from '~/domain/amounts';
import { filterLedgerRows, listPeriods, summarizePeriod, type Ledger } from '~/domain/ledger';
import {
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildPayRuleChange,
  buildTrip,
} from '~/tests/support/builders';

const trips = [buildTrip({ startDate: '2027-03-01', endDate: '2027-03-14' })];

function formatRuns(ledger: Ledger) {
  return ledger.rows.flatMap((row) => (row.run ? [formatRange(row.run)] : []));
}

describe('runs', () => {
  test('a run is one row, dated on its last day', () => {
    expect(formatRows(buildTestLedger('2027-03-20', { trips }).rowsByBalance.daysOff)).toEqual([
      '2027-01-01 opening 0 = 0',
      '2027-03-14 onBoard 14 = 14',
    ]);
  });

  test.each([
    ['a close', { profile: { closeDayOfMonth: 10 } }],
    ['a cash-out', { cashOuts: [buildCashOut({ date: '2027-03-10' })] }],
    ['an adjustment', { adjustments: [buildAdjustment({ date: '2027-03-10' })] }],
    ['new pay rules', { payRuleChanges: [buildPayRuleChange({ effectiveDate: '2027-03-11' })] }],
  ])('a run ends at %s', (_, overrides) => {
    expect(formatRuns(buildTestLedger('2027-03-20', { trips, ...overrides }))).toEqual([
      '2027-03-01..2027-03-10',
      '2027-03-11..2027-03-14',
    ]);
  });

  test('a run ends today and continues as a planned row', () => {
    expect(buildTestLedger('2027-03-10', { trips }).rows.slice(2)).toMatchObject([
      { amount: toAmount('10'), isPlanned: false },
      { amount: toAmount('4'), isPlanned: true },
    ]);
  });

  test('an adjustment of the other balance does not end a run', () => {
    const adjustments = [buildAdjustment({ date: '2027-03-10', balance: 'vacation' })];
    expect(formatRuns(buildTestLedger('2027-03-20', { trips, adjustments }))).toEqual([
      '2027-03-01..2027-03-14',
    ]);
  });
});

describe('rows', () => {
  test('only the opening rows may be zero, days off first', () => {
    const ledger = buildTestLedger('2027-03-31', {
      profile: { accrualRate: '0' },
      trips,
      activities: [buildActivity()],
    });
    expect(ledger.rows).toMatchObject([
      { sourceType: 'opening', balance: 'daysOff', amount: 0 },
      { sourceType: 'opening', balance: 'vacation', amount: 0 },
    ]);
  });

  test('one date lists its run, adjustments, cash-outs and then the credit', () => {
    const ledger = buildTestLedger('2027-03-14', {
      profile: { openingDate: '2027-02-28', closeDayOfMonth: 14, vacationPerPeriod: '2' },
      cashOuts: [buildCashOut({ date: '2027-03-14', days: '3' })],
      adjustments: [buildAdjustment({ date: '2027-03-14', amount: '0.5' })],
      trips,
    });
    expect(formatRows(ledger.rows.slice(2))).toEqual([
      '2027-03-14 onBoard 14 = 14',
      '2027-03-14 adjustment 0.5 = 14.5',
      '2027-03-14 cashOut -3 = 11.5',
      '2027-03-14 periodCredit 2 = 2',
    ]);
  });

  test('credits continue through the first close after the last entry', () => {
    const ledger = buildTestLedger('2027-03-01', {
      profile: { openingDate: '2027-03-01', vacationPerPeriod: '2' },
      activities: [buildActivity({ startDate: '2027-03-26', endDate: '2027-03-26' })],
    });
    expect(formatRows(ledger.rows.slice(2))).toEqual([
      '2027-03-25 periodCredit 2 = 2',
      '2027-04-25 periodCredit 2 = 4',
    ]);
  });
});

describe('periods', () => {
  const march = parseRange('2027-02-26', '2027-03-25');
  const ledger = buildTestLedger('2027-04-01', {
    profile: { openingDate: '2027-02-01', openingDaysOff: '3', vacationPerPeriod: '2' },
    trips,
    leaves: [buildLeave({ startDate: '2027-03-21', endDate: '2027-03-30' })],
    cashOuts: [buildCashOut({ date: '2027-03-16', days: '1.5' })],
    adjustments: [buildAdjustment({ date: '2027-03-17', amount: '0.25' })],
  });

  test('periods run from the opening through the horizon', () => {
    expect(listPeriods(ledger).map(formatRange)).toEqual([
      '2027-01-26..2027-02-25',
      '2027-02-26..2027-03-25',
      '2027-03-26..2027-04-25',
    ]);
  });

  test('a summary leads from the balance brought forward to the balance at the close', () => {
    const amounts = {
      broughtForward: '3',
      earned: '14',
      used: '-5',
      cashedOut: '-1.5',
      adjusted: '0.25',
      closingBalance: '10.75',
    };
    expect(summarizePeriod(ledger, 'daysOff', march)).toEqual({
      ...mapValues(amounts, (text) => toAmount(text)),
      includesOpening: false,
    });
  });

  test('the first period starts from the opening balance', () => {
    expect(
      summarizePeriod(ledger, 'daysOff', parseRange('2027-01-26', '2027-02-25'))
    ).toMatchObject({
      includesOpening: true,
      broughtForward: toAmount('3'),
      earned: 0,
    });
  });

  test('a filter keeps the running balances of the whole ledger', () => {
    expect(formatRows(filterLedgerRows(ledger, { balance: 'vacation', period: march }))).toEqual([
      '2027-03-25 periodCredit 2 = 4',
    ]);
  });
});
