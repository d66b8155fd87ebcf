import { applyResult, formatEntries } from './support';

import { moveCrewChange } from '~/domain/planning/moveCrewChange';
import {
  buildAccount,
  buildActivity,
  buildLeave,
  buildTrip,
  createTestId,
} from '~/tests/support/builders';

const trip = buildTrip({ travelOutDays: 1, travelBackDays: 1 });
const nextTrip = buildTrip({ startDate: '2027-03-29', endDate: '2027-04-11' });
const previousLeave = buildLeave({ startDate: '2027-02-15', endDate: '2027-02-28' });
const nextLeave = buildLeave({ startDate: '2027-03-15', endDate: '2027-03-28' });
const rota = buildAccount({ trips: [trip, nextTrip], leaves: [previousLeave, nextLeave] });

function tryMove(account, edge, offsetDays, mode) {
  const move = { trip: account.trips[0], edge, offsetDays, mode };
  return moveCrewChange(account, move, createTestId);
}

function saveMove(account, edge, offsetDays, mode) {
  return applyResult(account, tryMove(account, edge, offsetDays, mode));
}

describe('moveCrewChange, absorbed by the leave', () => {
  test.each([
    ['end', 2, ['home 02-15 02-28', 'trip 03-01 03-16', 'home 03-17 03-28']],
    ['end', -2, ['home 02-15 02-28', 'trip 03-01 03-12', 'home 03-13 03-28']],
    ['start', 2, ['home 02-15 03-02', 'trip 03-03 03-14', 'home 03-15 03-28']],
    ['start', -2, ['home 02-15 02-26', 'trip 02-27 03-14', 'home 03-15 03-28']],
  ])('moves the %s by %d days', (edge, offsetDays, expectedEntries) => {
    expect(formatEntries(saveMove(rota, edge, offsetDays, 'absorb'))).toEqual([
      ...expectedEntries,
      'trip 03-29 04-11',
    ]);
  });

  test('keeps the number of travel days', () => {
    expect(saveMove(rota, 'end', -2, 'absorb').trips[0]).toMatchObject({
      travelOutDays: 1,
      travelBackDays: 1,
    });
  });

  test('logs released days as home leave when a vacation follows', () => {
    const account = buildAccount({ trips: [trip], leaves: [buildLeave({ kind: 'vacation' })] });

    expect(formatEntries(saveMove(account, 'end', -2, 'absorb'))).toEqual([
      'trip 03-01 03-12',
      'home 03-13 03-14',
      'vacation 03-15 03-19',
    ]);
  });

  test('moves the note of a fully absorbed leave to the trip', () => {
    const account = buildAccount({ trips: [trip], leaves: [buildLeave({ note: 'Cabin' })] });

    expect(saveMove(account, 'end', 5, 'absorb').trips[0].note).toBe('Cabin');
  });

  test('is blocked when the trip reaches the next trip', () => {
    expect(tryMove(rota, 'end', 15, 'absorb').problem).toMatchObject({
      code: 'clash',
      entry: { record: nextTrip },
    });
  });

  test('is blocked when the trip becomes shorter than its travel days', () => {
    expect(tryMove(rota, 'end', -13, 'absorb').problem).toEqual({ code: 'tripTooShort' });
  });

  test('is blocked when the trip exceeds 366 days', () => {
    const account = buildAccount({ trips: [buildTrip({ endDate: '2028-02-29' })] });

    expect(tryMove(account, 'end', 1, 'absorb').problem).toEqual({ code: 'tripTooLong' });
  });
});

describe('moveCrewChange, shifting later entries', () => {
  test('moves everything after a moved end', () => {
    expect(formatEntries(saveMove(rota, 'end', 2, 'shift'))).toEqual([
      'home 02-15 02-28',
      'trip 03-01 03-16',
      'home 03-17 03-30',
      'trip 03-31 04-13',
    ]);
  });

  test('moves the whole trip with a moved start', () => {
    expect(formatEntries(saveMove(rota, 'start', 2, 'shift'))).toEqual([
      'home 02-15 03-02',
      'trip 03-03 03-16',
      'home 03-17 03-30',
      'trip 03-31 04-13',
    ]);
  });

  test.each([
    [2, ['home 03-17 03-21', 'training 03-22 03-24', 'home 03-25 03-30', 'trip 03-31 04-13']],
    [-2, ['home 03-13 03-21', 'training 03-22 03-24', 'home 03-25 03-26', 'trip 03-27 04-09']],
  ])('leaves no gap around a course after a move of %d days', (offsetDays, expectedEntries) => {
    const account = buildAccount({
      trips: [trip, nextTrip],
      leaves: [
        buildLeave({ startDate: '2027-03-15', endDate: '2027-03-21' }),
        buildLeave({ startDate: '2027-03-25', endDate: '2027-03-28' }),
      ],
      activities: [buildActivity()],
    });

    expect(formatEntries(saveMove(account, 'end', offsetDays, 'shift')).slice(1)).toEqual(
      expectedEntries
    );
  });

  test('splits moved leave around a vacation', () => {
    const vacation = buildLeave({
      kind: 'vacation',
      startDate: '2027-03-21',
      endDate: '2027-03-21',
    });
    const account = buildAccount({ trips: [trip], leaves: [buildLeave(), vacation] });

    expect(formatEntries(saveMove(account, 'end', 3, 'shift')).slice(1)).toEqual([
      'home 03-18 03-20',
      'vacation 03-21 03-21',
      'home 03-22 03-22',
    ]);
  });

  test('is blocked when a later trip would clash with a course', () => {
    const course = buildActivity({ startDate: '2027-04-12', endDate: '2027-04-13' });

    expect(tryMove({ ...rota, activities: [course] }, 'end', 1, 'shift').problem).toMatchObject({
      code: 'clash',
      movedTrip: { record: { id: nextTrip.id } },
      entry: { record: course },
    });
  });

  test('is blocked when an entry would pass 2099', () => {
    const lastLeave = buildLeave({ startDate: '2099-12-20', endDate: '2099-12-31' });

    expect(tryMove({ ...rota, leaves: [lastLeave] }, 'end', 1, 'shift').problem).toEqual({
      code: 'dateOutOfRange',
    });
  });
});
