import {
  LIST_KEYS,
  type Account,
  type ListRecordType,
  type RecordChange,
  type RecordDraft,
} from '~/types/records';

type ListChange = RecordChange<ListRecordType>;
type ListRecord = ListChange['record'];

/** Later than any stored `updatedAt`, so a previewed record wins a tie as it will once saved. */
const PREVIEW_UPDATED_AT = '2999-12-31T23:59:59.999Z';

/** Returns the account as it would be after saving `changes`. `account` is not modified. */
export function applyChanges(account: Account, changes: RecordChange[]): Account {
  const result = { ...account };
  const recordsByType = new Map<ListRecordType, Map<string, ListRecord>>();

  for (const change of changes) {
    if (change.recordType === 'profile') {
      result.profile = { ...change.record, updatedAt: PREVIEW_UPDATED_AT };
      continue;
    }
    const records = recordsByType.get(change.recordType) ?? indexById(account, change.recordType);
    const record = { ...change.record, updatedAt: PREVIEW_UPDATED_AT };
    recordsByType.set(change.recordType, records.set(record.id, record));
  }

  for (const [recordType, records] of recordsByType) {
    const liveRecords = [...records.values()].filter((record) => !record.deleted);
    Object.assign(result, { [LIST_KEYS[recordType]]: liveRecords });
  }
  return result;
}

/** Returns the changes that undo `changes`. `account` is the state before they are applied. */
export function invertChanges(account: Account, changes: RecordChange[]): RecordChange[] {
  return changes.map((change) => {
    if (change.recordType === 'profile') {
      return { recordType: 'profile', record: account.profile };
    }
    const records: ListRecord[] = account[LIST_KEYS[change.recordType]];
    const previousRecord = records.find((record) => record.id === change.record.id);
    return previousRecord
      ? ({ recordType: change.recordType, record: previousRecord } as ListChange)
      : createDeletion(change.recordType, change.record);
  });
}

export function createDeletion<T extends ListRecordType>(
  recordType: T,
  record: RecordDraft<T>
): RecordChange;
export function createDeletion(recordType: ListRecordType, record: ListRecord): RecordChange {
  return { recordType, record: { ...record, deleted: true } } as ListChange;
}

/** Returns the change that writes `fields` and keeps the rest of `profile`. */
export function createProfileEdit(
  profile: Account['profile'],
  fields: Partial<RecordDraft<'profile'>>
): RecordChange {
  return { recordType: 'profile', record: { ...profile, ...fields } };
}

function indexById(account: Account, recordType: ListRecordType): Map<string, ListRecord> {
  const records: ListRecord[] = account[LIST_KEYS[recordType]];
  return new Map(records.map((record) => [record.id, record]));
}
