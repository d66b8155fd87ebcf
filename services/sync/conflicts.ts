import type { RefusalReason } from '~/services/serviceError';
import {
  applyEdit,
  createSyncedEntry,
  getRecordKey,
  type RecordEntry,
} from '~/services/store/recordEntry';
import { isSameVersion } from '~/services/store/recordVersions';
import type { RecordByType, RecordChange, RecordType } from '~/types/records';

/**
 * - `localEditLost`: another device's later edit replaced this device's.
 * - `remoteEditLost`: this device's later edit replaced another device's.
 * - `refused`: the server did not accept this device's edit.
 */
export type ConflictKind = 'localEditLost' | 'remoteEditLost' | 'refused';

/** Two versions of one record that wait for the user's choice. Either may be a tombstone. */
export type RecordConflict = {
  [Type in RecordType]: {
    /** Unique in the list of conflicts. */
    id: string;
    recordType: Type;
    kind: ConflictKind;
    /** The version that "Keep this" keeps. Null for a refused record that the server never had. */
    currentRecord: RecordByType[Type] | null;
    /** The version that "Restore mine" saves and sends again. */
    losingRecord: RecordByType[Type];
    /** The server's code when `kind` is `refused`. */
    refusalReason: RefusalReason | null;
  };
}[RecordType];

export function listConflicts(entry: RecordEntry): RecordConflict[] {
  const { recordType, record, serverRecord, refusalReason } = entry;
  const conflicts: object[] = entry.losingVersions.map((version, index) => ({
    id: `${getRecordKey(entry)}/${index}`,
    recordType,
    kind: version.origin === 'thisDevice' ? 'localEditLost' : 'remoteEditLost',
    currentRecord: record,
    losingRecord: version.record,
    refusalReason: null,
  }));
  if (entry.syncState === 'conflict') {
    conflicts.push({
      id: `${getRecordKey(entry)}/refused`,
      recordType,
      kind: 'refused',
      currentRecord: serverRecord ?? null,
      losingRecord: record,
      refusalReason,
    });
  }
  // Every version in an entry has the entry's `recordType`.
  return conflicts as RecordConflict[];
}

export function getLosingChange({ recordType, losingRecord }: RecordConflict): RecordChange {
  return { recordType, record: losingRecord } as RecordChange;
}

function removeLosingVersion(entry: RecordEntry, conflict: RecordConflict): RecordEntry {
  const losingVersions = entry.losingVersions.filter(
    (version) => !isSameVersion(version.record, conflict.losingRecord)
  );
  return { ...entry, losingVersions };
}

/** Discards the losing version. Returns undefined when no version of the record remains. */
export function keepCurrentVersion(
  entry: RecordEntry,
  conflict: RecordConflict
): RecordEntry | undefined {
  const isStillRefused =
    entry.syncState === 'conflict' && isSameVersion(entry.record, conflict.losingRecord);
  if (!isStillRefused) return removeLosingVersion(entry, conflict);

  const { recordType, serverRecord, losingVersions } = entry;
  return serverRecord && createSyncedEntry(recordType, serverRecord, losingVersions);
}

/** Saves the losing version as a new edit, which then wins on every device. */
export function restoreLosingVersion(
  entry: RecordEntry,
  conflict: RecordConflict,
  nowMs: number
): RecordEntry {
  return applyEdit(removeLosingVersion(entry, conflict), getLosingChange(conflict), nowMs);
}
