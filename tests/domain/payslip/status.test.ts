import { toDayNumber } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { findUnresolvedCheck, getCheckStatus } from '~/domain/payslip/status';
import { buildAccount, buildLeave, buildPayslipCheck, buildTrip } from '~/tests/support/builders';

const MARCH_CLOSE = toDayNumber('2027-03-25');
const AFTER_CHECK = '2027-05-01T00:00:00.000Z';
const marchCheck = buildPayslipCheck({ daysOff: '14', updatedAt: '2027-03-27T00:00:00.000Z' });

function buildCheckedLedger(overrides = {}) {
  const account = buildAccount({ trips: [buildTrip()], payslipChecks: [marchCheck], ...overrides });
  return buildLedger(account, toDayNumber('2027-05-02'));
}

describe('getCheckStatus', () => {
  test.each([
    ['2026-12-25', 'beforeOpening'],
    ['2027-03-25', 'matches'],
    ['2027-04-25', 'unchecked'],
    ['2027-05-25', 'notClosed'],
  ])('of the close on %s is "%s"', (closeDate, state) => {
    expect(getCheckStatus(buildCheckedLedger(), toDayNumber(closeDate)).state).toBe(state);
  });

  test('names the later edit that broke a match', () => {
    const trip = buildTrip({ endDate: '2027-03-12', updatedAt: AFTER_CHECK });

    expect(getCheckStatus(buildCheckedLedger({ trips: [trip] }), MARCH_CLOSE)).toMatchObject({
      state: 'differs',
      laterEdit: { recordType: 'trip', id: trip.id },
    });
  });

  test.each([
    ['after the close', { startDate: '2027-04-01', endDate: '2027-04-02' }],
    ['on the other balance', { kind: 'vacation' }],
  ])('does not name an edit %s', (_description, fields) => {
    const leaves = [buildLeave({ ...fields, updatedAt: AFTER_CHECK })];
    const ledger = buildCheckedLedger({ trips: [], leaves });

    expect(getCheckStatus(ledger, MARCH_CLOSE).laterEdit).toBeNull();
  });
});

describe('findUnresolvedCheck', () => {
  const payslipChecks = [marchCheck, buildPayslipCheck({ closeDate: '2027-04-25', daysOff: '12' })];

  test('is null while every check matches', () => {
    expect(findUnresolvedCheck(buildCheckedLedger())).toBeNull();
  });

  test('flags the oldest check that a deletion broke', () => {
    const ledger = buildCheckedLedger({ trips: [], payslipChecks });

    expect(findUnresolvedCheck(ledger).closeDay).toBe(MARCH_CLOSE);
  });

  test('ignores a difference once a later payslip matches', () => {
    const trips = [buildTrip({ endDate: '2027-03-12' })];

    expect(findUnresolvedCheck(buildCheckedLedger({ trips, payslipChecks }))).toBeNull();
  });

  test('keeps a days-off difference when the later check has only vacation', () => {
    const vacationCheck = buildPayslipCheck({
      closeDate: '2027-04-25',
      daysOff: null,
      vacation: '0',
    });
    const ledger = buildCheckedLedger({ trips: [], payslipChecks: [marchCheck, vacationCheck] });

    expect(findUnresolvedCheck(ledger)?.closeDay).toBe(MARCH_CLOSE);
  });

  test('flags an edited period although a later payslip matches', () => {
    const trips = [buildTrip({ endDate: '2027-03-12', updatedAt: AFTER_CHECK })];

    expect(findUnresolvedCheck(buildCheckedLedger({ trips, payslipChecks })).closeDay).toBe(
      MARCH_CLOSE
    );
  });
});
