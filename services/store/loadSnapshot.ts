import type { KeyWrite } from './atomicWriter';
import type { KeyValueStorage } from './keyValueStorage';
import { getRecordKey, type RecordEntry } from './recordEntry';
import { decodeValue, type UserKeys } from './storageFormat';
import { buildAccount, type StoreSnapshot, type SyncProgress } from './storeSnapshot';

const INITIAL_PROGRESS: SyncProgress = {
  cursor: null,
  hasCompletedPull: false,
  lastSyncedAt: null,
};

/** Reads one user's entries, with `recoveredWrites` from the journal laid over them. */
export async function loadSnapshot(
  storage: KeyValueStorage,
  { recordPrefix, progressKey }: UserKeys,
  existingKeys: readonly string[],
  recoveredWrites: KeyWrite[]
): Promise<StoreSnapshot> {
  const recordKeys = existingKeys.filter((key) => key.startsWith(recordPrefix));
  const texts = new Map([
    ...(await storage.multiGet([progressKey, ...recordKeys])),
    ...recoveredWrites,
  ]);
  const progress = decodeValue<SyncProgress>(texts.get(progressKey) ?? null) ?? INITIAL_PROGRESS;
  texts.delete(progressKey);

  const entries = new Map<string, RecordEntry>();
  let hasCorruptEntry = false;
  for (const text of texts.values()) {
    const entry = decodeValue<RecordEntry>(text);
    if (entry) entries.set(getRecordKey(entry), entry);
    else if (text !== null) hasCorruptEntry = true;
  }

  return {
    entries,
    account: buildAccount(entries, null, new Set()),
    // A full pull replaces a corrupt entry with the server's version.
    progress: hasCorruptEntry ? { ...progress, cursor: null } : progress,
  };
}
