import { toDecimalString } from '~/domain/amounts';
import { toDayNumber } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { findLikelyCauses } from '~/domain/payslip/causes';
import { comparePayslip } from '~/domain/payslip/comparison';
import {
  buildAccount,
  buildCashOut,
  buildLeave,
  buildPayRuleChange,
  buildPayslipCheck,
  buildTrip,
} from '~/tests/support/builders';

/** The period from 26 February to 25 March: 12 days on board at 1.5, 2 travel and 14 leave days. */
function explainDifference(figures, overrides = {}) {
  const account = buildAccount({
    profile: {
      accrualRate: '1.5',
      vacationPerPeriod: '2.08',
      openingDate: '2027-01-25',
      openingFromPayslip: true,
    },
    trips: [
      buildTrip({
        startDate: '2027-02-26',
        endDate: '2027-03-11',
        travelOutDays: 1,
        travelBackDays: 1,
      }),
    ],
    leaves: [buildLeave({ startDate: '2027-03-12', endDate: '2027-03-25' })],
    ...overrides,
  });
  const ledger = buildLedger(account, toDayNumber('2027-04-02'));
  const [comparison] = comparePayslip(ledger, buildPayslipCheck({ daysOff: null, ...figures }));
  const { causes, isExact } = findLikelyCauses(ledger, comparison);
  return {
    isExact,
    causes: causes.map(({ code, amount }) => `${code} ${toDecimalString(amount)}`),
  };
}

describe('findLikelyCauses', () => {
  test('finds travel days counted as on board', () => {
    expect(explainDifference({ daysOff: '7' })).toEqual({
      isExact: true,
      causes: ['travelAsOnBoard 3'],
    });
  });

  test('values each travel day at the rate of its date', () => {
    const payRuleChanges = [buildPayRuleChange({ effectiveDate: '2027-03-11', accrualRate: '2' })];

    expect(explainDifference({ daysOff: '7.5' }, { payRuleChanges }).causes).toEqual([
      'travelAsOnBoard 3.5',
    ]);
  });

  test('finds travel days counted as leave', () => {
    expect(explainDifference({ daysOff: '2' })).toEqual({
      isExact: true,
      causes: ['travelAsLeave -2'],
    });
  });

  test('finds a cash-out that is not yet processed', () => {
    const cashOuts = [buildCashOut({ days: '2.5' })];

    expect(explainDifference({ daysOff: '4' }, { cashOuts }).causes).toEqual(['cashOut 2.5']);
  });

  test('ignores a cash-out of another period', () => {
    const cashOuts = [buildCashOut({ date: '2027-02-20', days: '2.5' })];

    expect(explainDifference({ daysOff: '4' }, { cashOuts }).isExact).toBe(false);
  });

  test('finds a vacation credit that is not yet processed', () => {
    expect(explainDifference({ vacation: '2.08' })).toEqual({
      isExact: true,
      causes: ['periodCredit -2.08'],
    });
  });

  test('finds unlogged days that payroll counted as leave', () => {
    expect(explainDifference({ daysOff: '4' }, { leaves: [] }).causes).toEqual([
      'unloggedAsLeave -14',
    ]);
  });

  test('finds a difference carried from the previous period', () => {
    const payslipChecks = [buildPayslipCheck({ closeDate: '2027-02-25', daysOff: '0.75' })];

    expect(explainDifference({ daysOff: '4.75' }, { payslipChecks }).causes).toEqual([
      'carriedOver 0.75',
    ]);
  });

  test('combines two causes', () => {
    const cashOuts = [buildCashOut({ days: '2.5' })];

    expect(explainDifference({ daysOff: '7' }, { cashOuts })).toEqual({
      isExact: true,
      causes: ['cashOut 2.5', 'travelAsOnBoard 3'],
    });
  });

  test('does not count the travel days in two ways at once', () => {
    expect(explainDifference({ daysOff: '5' }).isExact).toBe(false);
  });

  test('lists only the causes in the direction of an unexplained difference', () => {
    expect(explainDifference({ daysOff: '20' })).toEqual({
      isExact: false,
      causes: ['travelAsOnBoard 3'],
    });
  });
});
