import isEqual from 'lodash/isEqual';

import type { SessionPhase } from './sessionPhase';
import { getSessionState, type SessionState } from './sessionState';

import type { Connectivity } from '~/services/http/connectivity';
import { createObservable, type ReadonlyObservable } from '~/services/observable';
import type { RecordEntries } from '~/services/store/recordEntry';
import { summarizeEntries, type SyncStatus } from '~/services/sync/syncStatus';
import type { Account } from '~/types/records';

/** What screens read. Each value keeps its identity until something in it changes. */
export interface SessionViews {
  state: ReadonlyObservable<SessionState>;
  account: ReadonlyObservable<Account | null>;
  syncStatus: ReadonlyObservable<SyncStatus>;
}

const NO_ENTRIES: RecordEntries = new Map();

function isShallowEqual<Value extends object>(first: Value, second: Value): boolean {
  return (Object.keys(first) as (keyof Value)[]).every((key) => first[key] === second[key]);
}

function getAccount(phase: SessionPhase): Account | null {
  if (phase.name === 'accountDeleted') return phase.account;
  if (phase.name !== 'signedIn') return null;
  const { account, progress } = phase.userSession.store.snapshot.getValue();
  return progress.hasCompletedPull ? account : null;
}

export function createSessionViews(
  phase: ReadonlyObservable<SessionPhase>,
  connectivity: Connectivity
): SessionViews {
  let summarizedEntries = NO_ENTRIES;
  let entrySummary = summarizeEntries(NO_ENTRIES);
  let unsubscribeFunctions: (() => void)[] = [];

  function getSyncStatus(current: SessionPhase): SyncStatus {
    const userSession = current.name === 'signedIn' ? current.userSession : null;
    const snapshot = userSession?.store.snapshot.getValue();
    const entries = snapshot?.entries ?? NO_ENTRIES;
    if (entries !== summarizedEntries) {
      summarizedEntries = entries;
      entrySummary = summarizeEntries(entries);
    }
    return {
      ...entrySummary,
      ...(userSession?.syncEngine.activity.getValue() ?? { isSyncing: false, failureCode: null }),
      isOnline: connectivity.isOnline(),
      isAwaitingFullPull:
        !!snapshot?.progress.hasCompletedPull && snapshot.progress.cursor === null,
      lastSyncedAt: snapshot?.progress.lastSyncedAt ?? null,
    };
  }

  const state = createObservable(getSessionState(phase.getValue()), isEqual);
  const account = createObservable(getAccount(phase.getValue()));
  const syncStatus = createObservable(getSyncStatus(phase.getValue()), isShallowEqual);

  function updateViews(): void {
    account.setValue(getAccount(phase.getValue()));
    syncStatus.setValue(getSyncStatus(phase.getValue()));
    state.setValue(getSessionState(phase.getValue()));
  }

  phase.subscribe(() => {
    const current = phase.getValue();
    const sources =
      current.name === 'signedIn'
        ? [
            current.userSession.store.snapshot,
            current.userSession.syncEngine.activity,
            connectivity,
          ]
        : [];
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = sources.map((source) => source.subscribe(updateViews));
    updateViews();
  });

  return { state, account, syncStatus };
}
