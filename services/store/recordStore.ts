import { type KeyWrite, openAtomicWriter } from './atomicWriter';
import type { KeyValueStorage } from './keyValueStorage';
import { loadSnapshot } from './loadSnapshot';
import { applyEdit, getRecordKey, type RecordEntries, type RecordEntry } from './recordEntry';
import { encodeValue, getUserKeys } from './storageFormat';
import { buildAccount, type StoreSnapshot, type SyncProgress } from './storeSnapshot';

import type { Clock } from '~/services/clock';
import { createObservable, type ReadonlyObservable } from '~/services/observable';
import { ServiceError, throwStorageError } from '~/services/serviceError';
import { createTaskQueue } from '~/services/taskQueue';
import type { RecordChange, RecordType } from '~/types/records';

/** Computes an entry's next state from its current one. Undefined means no entry. */
export interface EntryUpdate {
  key: string;
  update(entry: RecordEntry | undefined): RecordEntry | undefined;
}

/** One user's records. Writes run one at a time, and reach `snapshot` once they are stored. */
export interface RecordStore {
  snapshot: ReadonlyObservable<StoreSnapshot>;
  /** Stores local edits as pending, all or none. */
  saveChanges(changes: RecordChange[]): Promise<void>;
  /** Stores all of `updates` or none. */
  updateEntries(updates: EntryUpdate[]): Promise<void>;
  saveProgress(progress: Partial<SyncProgress>): Promise<void>;
  /** Finishes the queued writes. Later ones reject with `signed_out`. */
  close(): Promise<void>;
}

function applyUpdates(entries: RecordEntries, updates: EntryUpdate[]): RecordEntries {
  const nextEntries = new Map(entries);
  for (const { key, update } of updates) {
    const entry = update(nextEntries.get(key));
    if (entry) nextEntries.set(key, entry);
    else nextEntries.delete(key);
  }
  return nextEntries;
}

export async function openRecordStore(
  { storage, clock }: { storage: KeyValueStorage; clock: Clock },
  userId: string
): Promise<RecordStore> {
  const userKeys = getUserKeys(userId);
  const existingKeys = await storage.getAllKeys();
  const writer = await openAtomicWriter(storage, userKeys.journalPrefix, existingKeys);
  const snapshot = createObservable(
    await loadSnapshot(storage, userKeys, existingKeys, writer.recoveredWrites)
  );
  const writeQueue = createTaskQueue();
  let isClosed = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (!isClosed) return writeQueue.enqueue(write);
    return Promise.reject(new ServiceError('signed_out', `The store of user ${userId} is closed`));
  }

  async function writeEntries(updates: EntryUpdate[]): Promise<void> {
    if (updates.length === 0) return;
    const { entries: previousEntries, account, progress } = snapshot.getValue();
    const entries = applyUpdates(previousEntries, updates);

    const writes: KeyWrite[] = [];
    const changedTypes = new Set<RecordType>();
    for (const key of new Set(updates.map((update) => update.key))) {
      const [previousEntry, entry] = [previousEntries.get(key), entries.get(key)];
      if (entry === previousEntry) continue;
      writes.push([userKeys.recordPrefix + key, entry ? encodeValue(entry) : null]);
      const recordType = (entry ?? previousEntry)?.recordType;
      if (recordType && entry?.record !== previousEntry?.record) changedTypes.add(recordType);
    }
    if (writes.length === 0) return;

    await writer.writeKeys(writes).catch(throwStorageError);
    snapshot.setValue({ entries, account: buildAccount(entries, account, changedTypes), progress });
  }

  async function writeProgress(changedFields: Partial<SyncProgress>): Promise<void> {
    const progress = { ...snapshot.getValue().progress, ...changedFields };
    await storage.setItem(userKeys.progressKey, encodeValue(progress)).catch(throwStorageError);
    snapshot.setValue({ ...snapshot.getValue(), progress });
  }

  function toEditUpdate(change: RecordChange): EntryUpdate {
    return { key: getRecordKey(change), update: (entry) => applyEdit(entry, change, clock.now()) };
  }

  return {
    snapshot,
    saveChanges: (changes) => enqueueWrite(() => writeEntries(changes.map(toEditUpdate))),
    updateEntries: (updates) => enqueueWrite(() => writeEntries(updates)),
    saveProgress: (progress) => enqueueWrite(() => writeProgress(progress)),
    close() {
      isClosed = true;
      return writeQueue.waitUntilIdle();
    },
  };
}
