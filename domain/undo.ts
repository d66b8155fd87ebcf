import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';

import { buildPaySchedule, findClashes, listRangeEntries } from './ledger';
import { applyChanges, createDeletion, invertChanges } from './recordChanges';

import { type Account, LIST_KEYS, type RecordChange } from '~/types/records';

/**
 * Returns the changes that restore the ledger of `before`. A pay rule change that another one had
 * replaced is not restored, because its new `updatedAt` would make it the one that applies.
 */
export function createUndoChanges(before: Account, changes: RecordChange[]): RecordChange[] {
  const schedule = buildPaySchedule(before.profile, before.payRuleChanges);
  const replacedIds = before.payRuleChanges
    .map(({ id }) => id)
    .filter((id) => !schedule.some(({ changeId }) => changeId === id));

  return changes.flatMap((change) => {
    if (change.recordType !== 'payRuleChange' || !replacedIds.includes(change.record.id)) {
      return invertChanges(before, [change]);
    }
    return change.record.deleted ? [] : [createDeletion('payRuleChange', change.record)];
  });
}

/** True while undoing `changes` loses no later edit and creates no overlap. */
export function canUndoChanges(
  before: Account,
  current: Account,
  changes: RecordChange[]
): boolean {
  return areChangesCurrent(current, changes) && !hasNewClash(before, current, changes);
}

function areChangesCurrent(account: Account, changes: RecordChange[]): boolean {
  return changes.every((change) => {
    const content = omit(change.record, 'updatedAt');
    if (change.recordType === 'profile') {
      return isMatch(account.profile, content);
    }
    const records: { id: string }[] = account[LIST_KEYS[change.recordType]];
    const current = records.find((record) => record.id === change.record.id);
    return current ? isMatch(current, content) : change.record.deleted;
  });
}

/** Returns whether a restored entry would clash with one that it did not clash with in `before`. */
function hasNewClash(before: Account, current: Account, changes: RecordChange[]): boolean {
  const changedIds = new Set(changes.flatMap(({ record }) => ('id' in record ? record.id : [])));
  const entriesBefore = listRangeEntries(before);
  const restoredEntries = listRangeEntries(applyChanges(current, invertChanges(before, changes)));

  return entriesBefore
    .filter((entry) => changedIds.has(entry.record.id))
    .some((entry) => {
      const oldClashIds = findClashes(entriesBefore, entry).map(({ record }) => record.id);
      return findClashes(restoredEntries, entry).some(
        ({ record }) => !oldClashIds.includes(record.id)
      );
    });
}
