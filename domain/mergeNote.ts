import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';

import type { RecordChange } from '~/types/records';

type RecordContent = RecordChange['record'];

/**
 * Returns `record` with the note of `otherRecord`, another version of the same record. Returns null
 * if either is a tombstone, if `record` has a note, or if the result would equal either version.
 */
export function mergeNote(record: RecordContent, otherRecord: RecordContent): RecordContent | null {
  if (!('note' in record && 'note' in otherRecord) || record.deleted || otherRecord.deleted) {
    return null;
  }
  const hasSameFields = isMatch(otherRecord, omit(record, 'note', 'updatedAt'));
  return record.note === '' && otherRecord.note !== '' && !hasSameFields
    ? { ...record, note: otherRecord.note }
    : null;
}
