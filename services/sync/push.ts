import { markRefused, toMergeUpdate } from './mergeRules';
import type { TypedRecord } from './recordSet';
import { getReplyKey, sendPushBatch } from './syncApi';

import { splitIntoBatches } from '~/services/batches';
import type { ApiRequester } from '~/services/http/apiRequest';
import { ServiceError } from '~/services/serviceError';
import { getRecordKey, type RecordEntries } from '~/services/store/recordEntry';
import type { EntryUpdate, RecordStore } from '~/services/store/recordStore';

// Far below the API's 2 MB, so that a batch uploads within the timeout at 64 kbit/s.
const BATCH_LIMITS = { maxCount: 500, maxBytes: 128_000 };

export function listPendingRecords(entries: RecordEntries): TypedRecord[] {
  return [...entries.values()]
    .filter((entry) => entry.syncState === 'pending')
    .map(({ recordType, record }) => ({ recordType, record }));
}

function toRefusalUpdates(batch: TypedRecord[], error: unknown): EntryUpdate[] {
  const refusedRecords = error instanceof ServiceError ? error.refusedRecords : [];
  const reasons = new Map(refusedRecords.map((refusal) => [getReplyKey(refusal), refusal.reason]));

  return batch.flatMap((sent): EntryUpdate[] => {
    const key = getRecordKey(sent);
    const reason = reasons.get(key);
    if (!reason) return [];
    return [{ key, update: (entry) => entry && markRefused(entry, sent.record, reason) }];
  });
}

async function pushBatch(
  client: ApiRequester,
  store: RecordStore,
  batch: TypedRecord[]
): Promise<void> {
  try {
    const storedRecords = await sendPushBatch(client, batch);
    await store.updateEntries(storedRecords.map(toMergeUpdate));
  } catch (error) {
    const refusalUpdates = toRefusalUpdates(batch, error);
    if (refusalUpdates.length === 0) throw error;
    await store.updateEntries(refusalUpdates);

    // One refused record fails the whole batch, so the others go again.
    const refusedKeys = new Set(refusalUpdates.map(({ key }) => key));
    const otherRecords = batch.filter((sent) => !refusedKeys.has(getRecordKey(sent)));
    if (otherRecords.length > 0) await pushBatch(client, store, otherRecords);
  }
}

/** Sends the records that are pending now. One that is edited meanwhile stays pending. */
export async function pushPendingRecords(client: ApiRequester, store: RecordStore): Promise<void> {
  const pendingRecords = listPendingRecords(store.snapshot.getValue().entries);
  for (const batch of splitIntoBatches(pendingRecords, BATCH_LIMITS)) {
    await pushBatch(client, store, batch);
  }
}
