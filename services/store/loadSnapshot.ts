import noop from 'lodash/noop';

import type { KeyWrite } from './atomicWriter';
import type { KeyValueStorage } from './keyValueStorage';
import { getRecordKey, type RecordEntry } from './recordEntry';
import { decodeValue, encodeValue, type UserKeys } from './storageFormat';
import { buildAccount, type StoreSnapshot, type SyncProgress } from './storeSnapshot';

const INITIAL_PROGRESS: SyncProgress = {
  cursor: null,
  hasCompletedPull: false,
  lastSyncedAt: null,
};

/** Reads one user's entries, with the journal's `recoveredWrites` applied, and drops corrupt ones. */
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
  let progress = decodeValue<SyncProgress>(texts.get(progressKey) ?? null) ?? INITIAL_PROGRESS;
  texts.delete(progressKey);

  const entries = new Map<string, RecordEntry>();
  const corruptKeys: string[] = [];
  for (const [key, text] of texts) {
    const entry = decodeValue<RecordEntry>(text);
    if (entry) entries.set(getRecordKey(entry), entry);
    else if (text !== null) corruptKeys.push(key);
  }

  if (corruptKeys.length > 0) {
    // A full pull fetches the server's versions. If a write fails, the next start repeats both.
    progress = { ...progress, cursor: null };
    await storage
      .setItem(progressKey, encodeValue(progress))
      .then(() => storage.multiRemove(corruptKeys))
      .catch(noop);
  }
  return { entries, account: buildAccount(entries, null, new Set()), progress };
}
