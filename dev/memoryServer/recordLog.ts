import { ReplyError } from './replyError';

import type { RefusalReason } from '~/services/serviceError';
import { getRecordKey } from '~/services/store/recordEntry';
import { getUpdatedAtMs, isSameVersion, type RecordVersion } from '~/services/store/recordVersions';
import {
  flattenRecordSet,
  type RecordSet,
  toRecordSet,
  type TypedRecord,
} from '~/services/sync/recordSet';
import type { components } from '~/types/api';

type PushResult = components['schemas']['PushResult'];

const PAGE_SIZE = 500;

/** One user's records by entry key, in the order in which they were last stored. */
export interface RecordLog {
  rows: Map<string, TypedRecord & { sequence: number }>;
  lastSequence: number;
}

function getReplyId(record: RecordVersion): string | null {
  return 'id' in record ? record.id : null;
}

export function storeRecord(log: RecordLog, typedRecord: TypedRecord): void {
  const key = getRecordKey(typedRecord);
  log.lastSequence += 1;
  log.rows.delete(key);
  log.rows.set(key, { ...typedRecord, sequence: log.lastSequence });
}

export function pullRecords(log: RecordLog, since = '0'): object {
  const changedRows = [...log.rows.values()].filter((row) => row.sequence > Number(since));
  const page = changedRows.slice(0, PAGE_SIZE);
  return {
    ...toRecordSet(page),
    cursor: String(page.at(-1)?.sequence ?? since),
    hasMore: changedRows.length > PAGE_SIZE,
  };
}

export function pushRecords(
  log: RecordLog,
  recordSet: RecordSet,
  findRefusalReason: (record: RecordVersion) => RefusalReason | null
): object {
  const pushedRecords = flattenRecordSet(recordSet);
  if (pushedRecords.length > PAGE_SIZE) throw new ReplyError(422, 'invalid_request');

  const refusedRecords = pushedRecords.flatMap(({ recordType, record }) => {
    const reason = findRefusalReason(record);
    return reason ? [{ recordType, id: getReplyId(record), reason, message: reason }] : [];
  });
  if (refusedRecords.length > 0) throw new ReplyError(422, 'invalid_records', refusedRecords);

  const conflicts: TypedRecord[] = [];
  const results = pushedRecords.map((pushed): PushResult => {
    const stored = log.rows.get(getRecordKey(pushed));
    const result = { recordType: pushed.recordType, id: getReplyId(pushed.record) };
    if (!stored || getUpdatedAtMs(pushed.record) > getUpdatedAtMs(stored.record)) {
      storeRecord(log, pushed);
    } else if (!isSameVersion(stored.record, pushed.record)) {
      conflicts.push(stored);
      return { ...result, status: 'conflict' };
    }
    return { ...result, status: 'synced' };
  });
  return { results, conflicts: toRecordSet(conflicts) };
}
