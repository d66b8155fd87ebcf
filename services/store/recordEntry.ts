import {
  getNextUpdatedAt,
  getRecordId,
  hasSameContent,
  isEquivalent,
  type RecordContent,
  type RecordVersion,
} from './recordVersions';

import type { RefusalReason } from '~/services/serviceError';
import type { RecordChange, RecordType } from '~/types/records';

/** `conflict` means that the server refused the record. */
export type SyncState = 'pending' | 'synced' | 'conflict';

export interface LosingVersion {
  record: RecordVersion;
  origin: 'thisDevice' | 'otherDevice';
}

/** A record and its sync state, stored together under one key. */
export interface RecordEntry {
  recordType: RecordType;
  /** The version that the app shows, which may be a tombstone. */
  record: RecordVersion;
  syncState: SyncState;
  /** Until `record` is synced: the last version known to be on the server. */
  serverRecord?: RecordVersion;
  /** Until `record` is synced: earlier local edits, which the server may hold unacknowledged. */
  replacedRecords?: RecordVersion[];
  refusalReason?: RefusalReason;
  /** Versions that lost to a concurrent edit and wait for the user's review. */
  losingVersions: LosingVersion[];
}

export type RecordEntries = ReadonlyMap<string, RecordEntry>;

// Bounds an entry's size. A forgotten edit that comes back from the server is listed for review.
const MAX_REPLACED_RECORD_COUNT = 20;

export function getEntryKey(recordType: RecordType, recordId: string): string {
  return `${recordType}/${recordId}`;
}

export function getRecordKey(item: { recordType: RecordType; record: RecordContent }): string {
  return getEntryKey(item.recordType, getRecordId(item.record));
}

export function createSyncedEntry(
  recordType: RecordType,
  record: RecordVersion,
  losingVersions: LosingVersion[] = []
): RecordEntry {
  return { recordType, record, syncState: 'synced', losingVersions };
}

/** Returns the entry after a local edit, or `entry` itself when the edit changes nothing. */
export function applyEdit(
  entry: RecordEntry | undefined,
  change: RecordChange,
  nowMs: number
): RecordEntry {
  const { recordType } = change;
  const record = { ...change.record, updatedAt: getNextUpdatedAt(nowMs, entry?.record) };
  if (!entry) return { recordType, record, syncState: 'pending', losingVersions: [] };
  if (entry.syncState !== 'conflict' && hasSameContent(entry.record, record)) return entry;

  const losingVersions = entry.losingVersions.filter(
    (version) => !isEquivalent(version.record, record)
  );
  if (entry.syncState === 'synced') {
    return { recordType, record, syncState: 'pending', serverRecord: entry.record, losingVersions };
  }
  const replacedRecords = [...(entry.replacedRecords ?? []), entry.record];
  return {
    recordType,
    record,
    syncState: 'pending',
    serverRecord: entry.serverRecord,
    replacedRecords: replacedRecords.slice(-MAX_REPLACED_RECORD_COUNT),
    losingVersions,
  };
}
