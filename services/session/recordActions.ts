import { requireSignedIn, type SessionPhase } from './sessionPhase';

import type { Clock } from '~/services/clock';
import type { ReadonlyObservable } from '~/services/observable';
import { getRecordKey, type RecordEntry } from '~/services/store/recordEntry';
import type { RecordStore } from '~/services/store/recordStore';
import {
  getLosingChange,
  keepCurrentVersion,
  type RecordConflict,
  restoreLosingVersion,
} from '~/services/sync/conflicts';
import type { RecordChange } from '~/types/records';

/** The writes resolve once the device has stored them, and reject with a `ServiceError`. */
export interface RecordActions {
  /** Stores all of `changes` or none. */
  saveChanges(changes: RecordChange[]): Promise<void>;
  /** "Keep this": discards `conflict.losingRecord`. */
  keepCurrent(conflict: RecordConflict): Promise<void>;
  /** "Restore mine": saves `conflict.losingRecord` as a new edit. */
  restoreMine(conflict: RecordConflict): Promise<void>;
  /** Resolves when the sync has ended. Never rejects: the outcome is in the sync status. */
  syncNow(): Promise<void>;
}

export function createRecordActions(
  phase: ReadonlyObservable<SessionPhase>,
  clock: Clock
): RecordActions {
  async function writeAndSync(write: (store: RecordStore) => Promise<void>): Promise<void> {
    const { store, syncEngine } = requireSignedIn(phase.getValue()).userSession;
    await write(store);
    void syncEngine.requestSync();
  }

  function resolveConflict(
    conflict: RecordConflict,
    resolve: (entry: RecordEntry) => RecordEntry | undefined
  ): Promise<void> {
    const key = getRecordKey(getLosingChange(conflict));
    return writeAndSync((store) =>
      store.updateEntries([{ key, update: (entry) => entry && resolve(entry) }])
    );
  }

  return {
    saveChanges: (changes) => writeAndSync((store) => store.saveChanges(changes)),
    keepCurrent: (conflict) =>
      resolveConflict(conflict, (entry) => keepCurrentVersion(entry, conflict)),
    restoreMine: (conflict) =>
      resolveConflict(conflict, (entry) => restoreLosingVersion(entry, conflict, clock.now())),
    async syncNow() {
      const current = phase.getValue();
      if (current.name === 'signedIn') await current.userSession.syncEngine.requestSync();
    },
  };
}
