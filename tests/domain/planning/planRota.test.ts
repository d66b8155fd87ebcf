import { applyResult, formatEntries } from './support';

import { toDayNumber, toIsoDate } from '~/domain/dates';
import { listCycles, planRota } from '~/domain/planning/rota/planRota';
import {
  buildAccount,
  buildActivity,
  buildLeave,
  buildTrip,
  createTestId,
} from '~/tests/support/builders';

/** One 2/3 cycle from 1 March 2027, without travel days. */
function buildPlan({ pattern = {}, firstDate = '2027-03-01', ...overrides } = {}) {
  return {
    pattern: {
      daysOn: 14,
      daysOff: 21,
      travelOutDays: 0,
      travelBackDays: 0,
      travelSource: 'daysOff',
      ...pattern,
    },
    firstDay: toDayNumber(firstDate),
    monthCount: 1,
    existingEntries: 'keep',
    ...overrides,
  };
}

function savePlan(account, overrides) {
  return applyResult(account, planRota(account, buildPlan(overrides), createTestId));
}

describe('planRota', () => {
  test('alternates trips and home leave', () => {
    expect(formatEntries(savePlan(buildAccount(), { monthCount: 2 }))).toEqual([
      'trip 03-01 03-14',
      'home 03-15 04-04',
      'trip 04-05 04-18',
      'home 04-19 05-09',
    ]);
  });

  test.each([
    ['daysOff', ['trip 03-01 03-16', 'home 03-17 04-04']],
    ['daysOn', ['trip 03-01 03-14', 'home 03-15 04-04']],
  ])('takes travel days from %s', (travelSource, expectedEntries) => {
    const pattern = { travelOutDays: 1, travelBackDays: 1, travelSource };

    expect(formatEntries(savePlan(buildAccount(), { pattern }))).toEqual(expectedEntries);
  });

  test('is blocked when travel leaves no day at home', () => {
    const plan = buildPlan({ pattern: { daysOff: 1, travelOutDays: 1 } });

    expect(planRota(buildAccount(), plan, createTestId).problem).toEqual({ code: 'noDaysAtHome' });
  });

  test.each(['1999-12-31', '2099-12-20'])('is blocked from %s', (firstDate) => {
    expect(planRota(buildAccount(), buildPlan({ firstDate }), createTestId).problem).toEqual({
      code: 'dateOutOfRange',
    });
  });
});

describe('planRota, keeping existing entries', () => {
  test('plans around them', () => {
    const account = buildAccount({
      trips: [buildTrip({ startDate: '2027-03-01', endDate: '2027-03-16' })],
      activities: [buildActivity()],
    });

    expect(formatEntries(savePlan(account))).toEqual([
      'trip 03-01 03-16',
      'home 03-17 03-21',
      'training 03-22 03-24',
      'home 03-25 04-04',
    ]);
  });

  test('changes nothing when the same plan is saved again', () => {
    const account = savePlan(buildAccount());

    expect(planRota(account, buildPlan(), createTestId).changes).toEqual([]);
  });
});

describe('planRota, replacing existing entries', () => {
  const existingEntries = 'replace';

  test('shortens an entry that runs into the first day', () => {
    const account = buildAccount({
      leaves: [buildLeave({ startDate: '2027-02-20', endDate: '2027-03-05' })],
    });

    expect(formatEntries(savePlan(account, { existingEntries }))[0]).toBe('home 02-20 02-28');
  });

  test('removes trips that lie after the end of the plan', () => {
    const account = buildAccount({
      trips: [buildTrip({ startDate: '2027-08-01', endDate: '2027-08-14' })],
    });

    expect(formatEntries(savePlan(account, { existingEntries }))).toEqual([
      'trip 03-01 03-14',
      'home 03-15 04-04',
    ]);
  });

  test('keeps vacations', () => {
    const account = buildAccount({ leaves: [buildLeave({ kind: 'vacation' })] });

    expect(formatEntries(savePlan(account, { existingEntries }))).toEqual([
      'trip 03-01 03-14',
      'vacation 03-15 03-19',
      'home 03-20 04-04',
    ]);
  });

  test('moves the note of a replaced trip to the trip that replaces it', () => {
    const account = buildAccount({
      trips: [buildTrip({ startDate: '2027-03-10', endDate: '2027-03-23', note: 'Ekofisk' })],
    });

    expect(savePlan(account, { existingEntries }).trips).toMatchObject([{ note: 'Ekofisk' }]);
  });
});

describe('listCycles', () => {
  function getLastDate(overrides) {
    return toIsoDate(listCycles(buildPlan(overrides)).at(-1).endDay);
  }

  test('completes the cycle in which the planned year ends', () => {
    expect(getLastDate({ monthCount: 12 })).toBe('2028-03-19');
  });

  test('stops within three years', () => {
    expect(getLastDate({ monthCount: 36 })).toBe('2030-02-17');
  });

  test('stops within 2099', () => {
    expect(getLastDate({ firstDate: '2099-10-01', monthCount: 12 })).toBe('2099-12-09');
  });
});
