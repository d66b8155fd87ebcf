import sortBy from 'lodash/sortBy';

import { getEntryKey, type RecordEntries } from './recordEntry';
import { getRecordId, isTombstone, PROFILE_ID, type RecordVersion } from './recordVersions';

import { type Account, LIST_KEYS, type RecordType } from '~/types/records';

export interface SyncProgress {
  /** The server's opaque pull cursor. While it is null, the next pull reads everything. */
  cursor: string | null;
  /** Whether this device has ever finished a pull for this user. */
  hasCompletedPull: boolean;
  /** Milliseconds on the device clock. */
  lastSyncedAt: number | null;
}

export interface StoreSnapshot {
  entries: RecordEntries;
  /** Null until there is a Profile. */
  account: Account | null;
  progress: SyncProgress;
}

function listRecords(entries: RecordEntries, recordType: string): RecordVersion[] {
  const records = [...entries.values()]
    .filter((entry) => entry.recordType === recordType && !isTombstone(entry.record))
    .map((entry) => entry.record);
  return sortBy(records, getRecordId);
}

/** Keeps the identity of `previousAccount`, and of each of its lists, unless its type changed. */
export function buildAccount(
  entries: RecordEntries,
  previousAccount: Account | null,
  changedTypes: ReadonlySet<RecordType>
): Account | null {
  const profile = entries.get(getEntryKey('profile', PROFILE_ID))?.record;
  if (!profile) return null;
  if (previousAccount && changedTypes.size === 0) return previousAccount;

  const lists = Object.entries(LIST_KEYS).map(([recordType, listKey]) => {
    const isUnchanged = previousAccount && !changedTypes.has(recordType as RecordType);
    return [listKey, isUnchanged ? previousAccount[listKey] : listRecords(entries, recordType)];
  });
  return { profile, ...Object.fromEntries(lists) };
}
