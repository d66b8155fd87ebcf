import { toDayNumber } from '~/domain/dates';
import { prefillSchema } from '~/domain/editing/schemas';
import { getRememberedEffect, suggestLeave, suggestTrip } from '~/domain/editing/suggestions';
import { buildLedger } from '~/domain/ledger';
import { buildAccount, buildActivity, buildLeave, buildTrip } from '~/tests/support/builders';

function createLedger(records: Parameters<typeof buildAccount>[0] = {}) {
  return buildLedger(buildAccount(records), toDayNumber('2027-03-10'));
}

describe('suggestTrip', () => {
  const lastTrip = buildTrip({ startDate: '2027-02-20', travelOutDays: 1, travelBackDays: 2 });

  test('suggests 14 days from today for an empty account', () => {
    expect(suggestTrip(createLedger(), {}).fields).toMatchObject({
      startDate: '2027-03-10',
      endDate: '2027-03-23',
    });
  });

  test('repeats the last trip from the day after the last record', () => {
    const ledger = createLedger({ trips: [lastTrip], leaves: [buildLeave()] });

    expect(suggestTrip(ledger, {})).toEqual({
      fields: {
        startDate: '2027-03-20',
        endDate: '2027-04-11',
        travelOutDays: 1,
        travelBackDays: 2,
        note: '',
      },
      lastDayCount: 23,
    });
  });

  test('starts after a vacation that follows the last trip', () => {
    const ledger = createLedger({ trips: [lastTrip], leaves: [buildLeave({ kind: 'vacation' })] });

    expect(suggestTrip(ledger, {}).fields.startDate).toBe('2027-03-20');
  });

  test('does not skip ahead to a vacation booked months later', () => {
    const vacation = buildLeave({
      kind: 'vacation',
      startDate: '2027-12-20',
      endDate: '2027-12-31',
    });
    const ledger = createLedger({ trips: [lastTrip], leaves: [vacation] });

    expect(suggestTrip(ledger, {}).fields.startDate).toBe('2027-03-15');
  });

  test('drops travel days that do not fit in the prefilled dates', () => {
    const prefill = { startDate: '2027-05-01', endDate: '2027-05-02' };

    expect(suggestTrip(createLedger({ trips: [lastTrip] }), prefill).fields).toMatchObject({
      ...prefill,
      travelOutDays: 0,
      travelBackDays: 0,
    });
  });

  test('ignores a prefilled end date before the start date', () => {
    const prefill = { startDate: '2027-05-01', endDate: '2027-04-01' };

    expect(suggestTrip(createLedger(), prefill).fields.endDate).toBe('2027-05-14');
  });

  test('stays within the supported years', () => {
    const ledger = createLedger();

    expect(suggestTrip(ledger, { startDate: '2099-12-30' }).fields.endDate).toBe('2099-12-31');
  });
});

describe('suggestLeave', () => {
  test('repeats the length of the last home leave', () => {
    expect(suggestLeave(createLedger({ leaves: [buildLeave()] }), {}).fields).toMatchObject({
      kind: 'home',
      startDate: '2027-03-20',
      endDate: '2027-03-24',
    });
  });

  test('ends the day before the next entry', () => {
    const ledger = createLedger({ trips: [buildTrip()] });

    expect(suggestLeave(ledger, { startDate: '2027-02-26' }).fields.endDate).toBe('2027-02-28');
  });
});

describe('getRememberedEffect', () => {
  const activities = [
    buildActivity({ effect: 'earns', updatedAt: '2027-02-01T00:00:00.000Z' }),
    buildActivity({ effect: 'uses', updatedAt: '2027-01-01T00:00:00.000Z' }),
  ];

  test('returns the effect most recently saved for the kind', () => {
    expect(getRememberedEffect(activities, 'training')).toBe('earns');
  });

  test('returns neutral for a kind that was never logged', () => {
    expect(getRememberedEffect(activities, 'sick')).toBe('neutral');
  });
});

test('prefillSchema drops invalid route parameters and keeps the valid ones', () => {
  const params = { startDate: '2027-02-30', date: ['2027-03-01'], kind: 'x', amount: '-1.5' };

  expect(prefillSchema.parse(params)).toEqual({ amount: '-1.5' });
});
