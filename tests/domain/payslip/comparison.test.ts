import { toDecimalString } from '~/domain/amounts';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import {
  comparePayslip,
  findLastClosedDay,
  findPayslipCheck,
  getAdjustmentAmount,
} from '~/domain/payslip/comparison';
import { buildAccount, buildPayslipCheck } from '~/tests/support/builders';

const TODAY = toDayNumber('2027-04-02');

function compareDaysOff(openingDaysOff, daysOff) {
  const ledger = buildLedger(buildAccount({ profile: { openingDaysOff } }), TODAY);
  return comparePayslip(ledger, buildPayslipCheck({ daysOff }))[0];
}

describe('comparePayslip', () => {
  test.each([
    ['12.333333', '12.33', '0'],
    ['12.335', '12.34', '0'],
    ['-0.004', '0', '0'],
    ['12.335', '12.33', '-0.01'],
    ['10', '12.5', '2.5'],
  ])('a ledger at %s and a payslip at %s differ by %s', (ledgerAmount, payslipAmount, expected) => {
    expect(toDecimalString(compareDaysOff(ledgerAmount, payslipAmount).difference)).toBe(expected);
  });

  test('compares only the balances that the payslip gives', () => {
    const check = buildPayslipCheck({ daysOff: null, vacation: '1' });

    expect(comparePayslip(buildLedger(buildAccount(), TODAY), check)).toMatchObject([
      { balance: 'vacation' },
    ]);
  });
});

describe('getAdjustmentAmount', () => {
  test('is the difference at 2 decimals', () => {
    expect(toDecimalString(getAdjustmentAmount(compareDaysOff('12.333333', '14')))).toBe('1.67');
  });

  test('is exact when the rounded difference would not give a match', () => {
    expect(toDecimalString(getAdjustmentAmount(compareDaysOff('0.005', '-1')))).toBe('-1.005');
  });
});

test('the later of two checks for one close applies', () => {
  const laterCheck = buildPayslipCheck({ updatedAt: '2027-03-28T00:00:00.000Z' });
  const account = buildAccount({ payslipChecks: [laterCheck, buildPayslipCheck()] });

  expect(findPayslipCheck(buildLedger(account, TODAY), toDayNumber('2027-03-25'))).toBe(laterCheck);
});

test('a check changes no ledger row', () => {
  const account = buildAccount({ payslipChecks: [buildPayslipCheck({ daysOff: '99' })] });

  expect(buildLedger(account, TODAY).rows).toEqual(buildLedger(buildAccount(), TODAY).rows);
});

describe('findLastClosedDay', () => {
  test('is the last close before today', () => {
    expect(toIsoDate(findLastClosedDay(buildLedger(buildAccount(), TODAY)))).toBe('2027-03-25');
  });

  test('is null when that close is the opening payslip', () => {
    const profile = { openingDate: '2027-03-25', openingFromPayslip: true };

    expect(findLastClosedDay(buildLedger(buildAccount({ profile }), TODAY))).toBeNull();
  });
});
