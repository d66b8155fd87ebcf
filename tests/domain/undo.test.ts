import { applyChanges, createDeletion } from '~/domain/recordChanges';
import { canUndoChanges, createUndoChanges } from '~/domain/undo';
import { buildAccount, buildLeave, buildPayRuleChange, buildTrip } from '~/tests/support/builders';
import type { RecordChange } from '~/types/records';

describe('canUndoChanges', () => {
  const trip = buildTrip();
  const before = buildAccount({ trips: [trip] });
  const deletion = [createDeletion('trip', trip)];

  test('allows it after an unrelated entry was added', () => {
    expect(canUndoChanges(before, buildAccount({ leaves: [buildLeave()] }), deletion)).toBe(true);
  });

  test('refuses it after the changed record was edited again', () => {
    const edit: RecordChange = { recordType: 'trip', record: { ...trip, note: 'First' } };
    const current = buildAccount({ trips: [{ ...trip, note: 'Second' }] });

    expect(canUndoChanges(before, current, [edit])).toBe(false);
  });

  test('refuses it after another entry took one of the days', () => {
    const current = buildAccount({ leaves: [buildLeave({ startDate: '2027-03-14' })] });

    expect(canUndoChanges(before, current, deletion)).toBe(false);
  });

  test('allows it to restore an overlap that existed before', () => {
    const overlapping = { ...before, leaves: [buildLeave({ startDate: '2027-03-14' })] };

    expect(canUndoChanges(overlapping, applyChanges(overlapping, deletion), deletion)).toBe(true);
  });
});

describe('createUndoChanges, with two pay rule changes on one date', () => {
  const replaced = buildPayRuleChange();
  const applying = buildPayRuleChange({ updatedAt: '2027-02-01T00:00:00.000Z' });
  const before = buildAccount({ payRuleChanges: [replaced, applying] });

  test('does not restore the replaced change', () => {
    expect(createUndoChanges(before, [createDeletion('payRuleChange', replaced)])).toEqual([]);
  });

  test('restores only the applying change after the replaced one was edited', () => {
    const changes: RecordChange[] = [
      { recordType: 'payRuleChange', record: { ...replaced, accrualRate: '2' } },
      createDeletion('payRuleChange', applying),
    ];

    const restored = applyChanges(
      applyChanges(before, changes),
      createUndoChanges(before, changes)
    );

    expect(restored.payRuleChanges).toMatchObject([{ id: applying.id }]);
  });
});
