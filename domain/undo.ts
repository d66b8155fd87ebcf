import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';

import { type Account, LIST_KEYS, type RecordChange } from '~/types/records';

/** True while no record of `changes` has been edited since, so that undoing them loses nothing. */
export function areChangesCurrent(account: Account, changes: RecordChange[]): boolean {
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
