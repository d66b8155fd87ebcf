import { applyResult, formatEntries } from './support';

import { toDayNumber } from '~/domain/dates';
import { describeRoom, makeRoom } from '~/domain/planning/makeRoom';
import {
  buildAccount,
  buildActivity,
  buildLeave,
  buildTrip,
  createTestId,
} from '~/tests/support/builders';

function buildCourse(startDate, endDate, note = '') {
  return { recordType: 'activity', record: buildActivity({ startDate, endDate, note }) };
}

function saveWithRoom(account, draft) {
  return applyResult(account, makeRoom(account, draft, createTestId));
}

describe('describeRoom', () => {
  const leave = buildLeave({ startDate: '2027-03-10', endDate: '2027-03-20' });
  const account = buildAccount({ leaves: [leave] });

  test.each([
    ['split', '2027-03-12', '2027-03-14'],
    ['shorten', '2027-03-18', '2027-03-25'],
    ['remove', '2027-03-10', '2027-03-20'],
  ])('reports "%s" for a draft from %s to %s', (action, startDate, endDate) => {
    expect(describeRoom(account, buildCourse(startDate, endDate))).toMatchObject([{ action }]);
  });

  test('returns the days that remain', () => {
    const [effect] = describeRoom(account, buildCourse('2027-03-05', '2027-03-12'));

    expect(effect.remainingRanges).toEqual([
      { startDay: toDayNumber('2027-03-13'), endDay: toDayNumber('2027-03-20') },
    ]);
  });

  test('ignores an adjacent entry', () => {
    expect(describeRoom(account, buildCourse('2027-03-21', '2027-03-22'))).toEqual([]);
  });

  test('ignores the stored version of the draft', () => {
    const draft = { recordType: 'leave', record: { ...leave, endDate: '2027-03-22' } };

    expect(describeRoom(account, draft)).toEqual([]);
  });
});

describe('makeRoom', () => {
  test('splits home leave around a course', () => {
    const account = buildAccount({
      leaves: [buildLeave({ startDate: '2027-03-10', endDate: '2027-03-20' })],
    });

    expect(formatEntries(saveWithRoom(account, buildCourse('2027-03-12', '2027-03-14')))).toEqual([
      'home 03-10 03-11',
      'training 03-12 03-14',
      'home 03-15 03-20',
    ]);
  });

  test('trims every clashing entry', () => {
    const account = buildAccount({ trips: [buildTrip()], leaves: [buildLeave()] });

    expect(formatEntries(saveWithRoom(account, buildCourse('2027-03-13', '2027-03-16')))).toEqual([
      'trip 03-01 03-12',
      'training 03-13 03-16',
      'home 03-17 03-19',
    ]);
  });

  test('leaves the travel days of a split trip at its outer ends', () => {
    const account = buildAccount({ trips: [buildTrip({ travelOutDays: 2, travelBackDays: 1 })] });

    expect(saveWithRoom(account, buildCourse('2027-03-06', '2027-03-07')).trips).toMatchObject([
      { endDate: '2027-03-05', travelOutDays: 2, travelBackDays: 0 },
      { startDate: '2027-03-08', travelOutDays: 0, travelBackDays: 1 },
    ]);
  });

  test('drops only the travel days that the draft covers', () => {
    const account = buildAccount({ trips: [buildTrip({ travelOutDays: 3, travelBackDays: 3 })] });

    expect(saveWithRoom(account, buildCourse('2027-03-03', '2027-03-14')).trips).toMatchObject([
      { startDate: '2027-03-01', endDate: '2027-03-02', travelOutDays: 2, travelBackDays: 0 },
    ]);
  });

  test('copies the note to both parts of a split entry', () => {
    const account = buildAccount({ leaves: [buildLeave({ note: 'Cabin' })] });

    const { leaves } = saveWithRoom(account, buildCourse('2027-03-17', '2027-03-17'));

    expect(leaves.map((leave) => leave.note)).toEqual(['Cabin', 'Cabin']);
  });

  test('appends the note of a removed entry to the draft', () => {
    const account = buildAccount({ leaves: [buildLeave({ note: 'Cabin' })] });

    const result = saveWithRoom(account, buildCourse('2027-03-15', '2027-03-19', 'BOSIET'));

    expect(result.activities[0].note).toBe('BOSIET\nCabin');
  });

  test('is blocked when the note of a removed entry fits nowhere', () => {
    const account = buildAccount({ leaves: [buildLeave({ note: 'x'.repeat(500) })] });
    const draft = buildCourse('2027-03-15', '2027-03-19', 'BOSIET');

    expect(makeRoom(account, draft, createTestId)).toMatchObject({
      status: 'blocked',
      problem: { code: 'noteTooLong' },
    });
  });
});
