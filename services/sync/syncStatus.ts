import { listConflicts, type RecordConflict } from './conflicts';
import { listPendingRecords } from './push';
import type { SyncActivity } from './syncEngine';

import type { RecordEntries } from '~/services/store/recordEntry';
import { getRecordId } from '~/services/store/recordVersions';
import type { RecordChange } from '~/types/records';

export interface EntrySummary {
  /** The records that wait to be sent, tombstones included. */
  pendingRecords: RecordChange[];
  /** The ids of `pendingRecords`. The Profile's is `profile`. */
  pendingIds: ReadonlySet<string>;
  pendingCount: number;
  /** Pending and refused records: the edits that a sign-out would discard. */
  unsentCount: number;
  /** Lost edits and refused records that wait for review. */
  conflicts: RecordConflict[];
}

export interface SyncStatus extends EntrySummary, SyncActivity {
  isOnline: boolean;
  /** Milliseconds on the device clock, or null before the first sync. */
  lastSyncedAt: number | null;
}

export function summarizeEntries(entries: RecordEntries): EntrySummary {
  const pendingRecords = listPendingRecords(entries) as RecordChange[];
  const conflicts = [...entries.values()].flatMap(listConflicts);
  const refusedCount = conflicts.filter(({ kind }) => kind === 'refused').length;
  return {
    pendingRecords,
    pendingIds: new Set(pendingRecords.map(({ record }) => getRecordId(record))),
    pendingCount: pendingRecords.length,
    unsentCount: pendingRecords.length + refusedCount,
    conflicts,
  };
}
