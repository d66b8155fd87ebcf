import { applyChanges, createDeletion, invertChanges } from '~/domain/recordChanges';
import { buildAccount, buildLeave, buildProfile, buildTrip } from '~/tests/support/builders';
import type { RecordChange } from '~/types/records';

const trip = buildTrip({ note: 'Before' });
const account = buildAccount({ trips: [trip] });
const tripEdit: RecordChange = { recordType: 'trip', record: { ...trip, note: 'After' } };

describe('applyChanges', () => {
  test('adds a record with a new id', () => {
    const result = applyChanges(account, [{ recordType: 'leave', record: buildLeave() }]);
    expect(result.leaves).toMatchObject([{ startDate: '2027-03-15' }]);
  });

  test('replaces the record with the same id', () => {
    expect(applyChanges(account, [tripEdit]).trips).toMatchObject([{ note: 'After' }]);
  });

  test('removes a deleted record', () => {
    expect(applyChanges(account, [createDeletion('trip', trip)]).trips).toEqual([]);
  });

  test('replaces the profile', () => {
    const record = buildProfile({ accrualRate: '1.5' });
    const result = applyChanges(account, [{ recordType: 'profile', record }]);
    expect(result.profile.accrualRate).toBe('1.5');
  });

  test('does not modify its argument', () => {
    applyChanges(account, [tripEdit]);
    expect(account.trips).toMatchObject([{ note: 'Before' }]);
  });
});

describe('invertChanges', () => {
  test('restores an edited record', () => {
    expect(invertChanges(account, [tripEdit])).toEqual([{ recordType: 'trip', record: trip }]);
  });

  test('restores a deleted record', () => {
    const inverse = invertChanges(account, [createDeletion('trip', trip)]);
    expect(inverse).toEqual([{ recordType: 'trip', record: trip }]);
  });

  test('deletes an added record', () => {
    const leave = buildLeave();
    expect(invertChanges(account, [{ recordType: 'leave', record: leave }])).toEqual([
      { recordType: 'leave', record: { ...leave, deleted: true } },
    ]);
  });

  test('restores the profile', () => {
    const record = buildProfile({ accrualRate: '2' });
    const inverse = invertChanges(account, [{ recordType: 'profile', record }]);
    expect(inverse).toMatchObject([{ recordType: 'profile', record: { accrualRate: '1' } }]);
  });
});
