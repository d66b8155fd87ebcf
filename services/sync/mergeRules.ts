import type { TypedRecord } from './recordSet';

import type { RefusalReason } from '~/services/serviceError';
import {
  createSyncedEntry,
  getRecordKey,
  type LosingVersion,
  type RecordEntry,
} from '~/services/store/recordEntry';
import type { EntryUpdate } from '~/services/store/recordStore';
import {
  getUpdatedAtMs,
  isEquivalent,
  isSameVersion,
  type RecordVersion,
} from '~/services/store/recordVersions';
import type { RecordType } from '~/types/records';

/** Adds `newLosers`, and drops every version that the user could not tell from `winner`. */
function collectLosers(
  entry: RecordEntry,
  winner: RecordVersion,
  newLosers: LosingVersion[]
): LosingVersion[] {
  const unlistedLosers = newLosers.filter(
    (loser) => !entry.losingVersions.some(({ record }) => isEquivalent(record, loser.record))
  );
  return [...entry.losingVersions, ...unlistedLosers].filter(
    ({ record }) => !isEquivalent(record, winner)
  );
}

/** Whether the unsent `entry.record` was edited from `record` or from a later version. */
function isAncestor(entry: RecordEntry, record: RecordVersion): boolean {
  const { serverRecord, replacedRecords = [] } = entry;
  if (replacedRecords.some((replacedRecord) => isSameVersion(replacedRecord, record))) return true;
  if (!serverRecord) return false;
  return (
    isSameVersion(serverRecord, record) || getUpdatedAtMs(record) < getUpdatedAtMs(serverRecord)
  );
}

function acceptServerRecord(entry: RecordEntry, serverRecord: RecordVersion): RecordEntry {
  const isTie = getUpdatedAtMs(serverRecord) === getUpdatedAtMs(entry.record);
  const hasLocalEditLost = entry.syncState !== 'synced' || isTie;
  const newLosers: LosingVersion[] = hasLocalEditLost
    ? [{ record: entry.record, origin: 'thisDevice' }]
    : [];
  const losingVersions = collectLosers(entry, serverRecord, newLosers);
  return createSyncedEntry(entry.recordType, serverRecord, losingVersions);
}

function keepLocalRecord(entry: RecordEntry, serverRecord: RecordVersion): RecordEntry {
  // The server went back in time: it was restored from a backup.
  if (entry.syncState === 'synced') return { ...entry, syncState: 'pending', serverRecord };

  const newLosers: LosingVersion[] = isAncestor(entry, serverRecord)
    ? []
    : [{ record: serverRecord, origin: 'otherDevice' }];
  return { ...entry, serverRecord, losingVersions: collectLosers(entry, entry.record, newLosers) };
}

/**
 * Merges the fact that the server holds `serverRecord`, learned from a pull or a push reply. The
 * latest `updatedAt` wins, and the server wins a tie. The loser of concurrent edits is kept.
 */
export function mergeServerRecord(
  entry: RecordEntry | undefined,
  recordType: RecordType,
  serverRecord: RecordVersion
): RecordEntry {
  if (!entry) return createSyncedEntry(recordType, serverRecord);

  if (isSameVersion(entry.record, serverRecord)) {
    if (entry.syncState === 'synced') return entry;
    return createSyncedEntry(recordType, entry.record, entry.losingVersions);
  }
  return getUpdatedAtMs(serverRecord) >= getUpdatedAtMs(entry.record)
    ? acceptServerRecord(entry, serverRecord)
    : keepLocalRecord(entry, serverRecord);
}

export function toMergeUpdate({ recordType, record }: TypedRecord): EntryUpdate {
  return {
    key: getRecordKey({ recordType, record }),
    update: (entry) => mergeServerRecord(entry, recordType, record),
  };
}

/** For an entry that a full pull did not list. */
export function markMissingOnServer(entry: RecordEntry): RecordEntry {
  const syncState = entry.syncState === 'conflict' ? 'conflict' : 'pending';
  return { ...entry, syncState, serverRecord: undefined };
}

/** An entry that was edited after `sentRecord` was sent stays pending. */
export function markRefused(
  entry: RecordEntry,
  sentRecord: RecordVersion,
  refusalReason: RefusalReason
): RecordEntry {
  if (!isSameVersion(entry.record, sentRecord)) return entry;
  return { ...entry, syncState: 'conflict', refusalReason };
}
