import { z } from 'zod';

import { recordSetSchema, toRecordSet, type TypedRecord } from './recordSet';

import type { ApiRequester } from '~/services/http/apiRequest';
import { ServiceError } from '~/services/serviceError';
import { getEntryKey, getRecordKey } from '~/services/store/recordEntry';
import { PROFILE_ID } from '~/services/store/recordVersions';
import type { RecordType } from '~/types/records';

// Long enough for a full page at 64 kbit/s.
const SYNC_TIMEOUT_MS = 60_000;

export interface PullPage {
  records: TypedRecord[];
  cursor: string;
  hasMore: boolean;
}

const pullReplySchema = z
  .looseObject({ cursor: z.string(), hasMore: z.boolean() })
  .transform(({ cursor, hasMore, ...records }) => ({ cursor, hasMore, records }))
  .pipe(z.object({ cursor: z.string(), hasMore: z.boolean(), records: recordSetSchema }));

const pushReplySchema = z.object({
  results: z.array(
    z.object({
      recordType: z.custom<RecordType>(),
      id: z.string().nullable(),
      status: z.enum(['synced', 'conflict']),
    })
  ),
  conflicts: recordSetSchema,
});

/** The entry key of a record that a reply names. The Profile's `id` is null. */
export function getReplyKey(item: { recordType: RecordType; id: string | null }): string {
  return getEntryKey(item.recordType, item.id ?? PROFILE_ID);
}

export function fetchPullPage(client: ApiRequester, cursor: string | null): Promise<PullPage> {
  return client.sendRequest({
    method: 'GET',
    path: '/sync',
    query: cursor === null ? undefined : { since: cursor },
    timeoutMs: SYNC_TIMEOUT_MS,
    expectedStatus: 200,
    replySchema: pullReplySchema,
  });
}

/** Returns the version that the server now holds of each record in `batch`. */
export async function sendPushBatch(
  client: ApiRequester,
  batch: TypedRecord[]
): Promise<TypedRecord[]> {
  const { results, conflicts } = await client.sendRequest({
    method: 'POST',
    path: '/sync',
    body: toRecordSet(batch),
    timeoutMs: SYNC_TIMEOUT_MS,
    expectedStatus: 200,
    replySchema: pushReplySchema,
  });
  const syncedKeys = new Set(results.filter(({ status }) => status === 'synced').map(getReplyKey));
  const conflictsByKey = new Map(conflicts.map((conflict) => [getRecordKey(conflict), conflict]));

  return batch.map((sentRecord) => {
    const key = getRecordKey(sentRecord);
    const storedRecord = syncedKeys.has(key) ? sentRecord : conflictsByKey.get(key);
    if (!storedRecord) throw new ServiceError('unreachable', `POST /sync: no result for ${key}`);
    return storedRecord;
  });
}
