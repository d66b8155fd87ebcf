import { listConflicts, type RecordConflict } from './conflicts';
import { listPendingRecords } from './push';
import type { SyncActivity } from './syncEngine';

import type { RecordEntries } from '~/services/store/recordEntry';
import type { RecordChange } from '~/types/records';

export interface EntrySummary {
  /** The records that wait to be sent, tombstones included. */
  pendingRecords: RecordChange[];
  pendingCount: number;
  /** Pending and refused records: the edits that a sign-out would discard. */
  unsentCount: number;
  /** Lost edits and refused records that wait for review. */
  conflicts: RecordConflict[];
}

export interface SyncStatus extends EntrySummary, SyncActivity {
  isOnline: boolean;
  /** Until a repeated full pull ends, a synced record may be one that a restored server lacks. */
  isAwaitingFullPull: boolean;
  /** Milliseconds on the device clock, or null before the first sync. */
  lastSyncedAt: number | null;
}

export function summarizeEntries(entries: RecordEntries): EntrySummary {
  const pendingRecords = listPendingRecords(entries) as RecordChange[];
  const conflicts = [...entries.values()].flatMap(listConflicts);
  const refusedCount = conflicts.filter(({ kind }) => kind === 'refused').length;
  return {
    pendingRecords,
    pendingCount: pendingRecords.length,
    unsentCount: pendingRecords.length + refusedCount,
    conflicts,
  };
}
