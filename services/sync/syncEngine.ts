import isEqual from 'lodash/isEqual';

import { createPuller } from './pull';
import { listPendingRecords, pushPendingRecords } from './push';

import { createBackoffTimer } from '~/services/backoff';
import type { Clock } from '~/services/clock';
import type { ApiRequest, ApiRequester } from '~/services/http/apiRequest';
import type { Connectivity } from '~/services/http/connectivity';
import { createObservable, type ReadonlyObservable } from '~/services/observable';
import { getErrorCode, ServiceError, type ServiceErrorCode } from '~/services/serviceError';
import type { RecordStore } from '~/services/store/recordStore';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  failureCode: ServiceErrorCode | null;
}

export interface SyncEngine {
  activity: ReadonlyObservable<SyncActivity>;
  /**
   * Pulls, then pushes. Requests made during a run share one further run. Never rejects: the
   * outcome is in `activity`.
   */
  requestSync(): Promise<void>;
  /** Sends no further request. */
  stop(): void;
}

interface SyncEngineOptions {
  client: ApiRequester;
  store: RecordStore;
  connectivity: Connectivity;
  clock: Clock;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, connectivity, clock } = options;
  const activity = createObservable<SyncActivity>({ isSyncing: false, failureCode: null }, isEqual);
  const retryTimer = createBackoffTimer(INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  const client: ApiRequester = { sendRequest: sendUnlessStopped };
  const puller = createPuller(client, store);
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let isStopped = false;

  async function sendUnlessStopped<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    if (isStopped) throw new ServiceError('signed_out', 'The sync engine is stopped');
    return options.client.sendRequest(request);
  }

  async function runOnce(): Promise<ServiceErrorCode | null> {
    try {
      await puller.pullChanges();
      await pushPendingRecords(client, store);
      await store.saveProgress({ lastSyncedAt: clock.now() });
      return null;
    } catch (error) {
      return getErrorCode(error);
    }
  }

  function scheduleRetry(failureCode: ServiceErrorCode | null): void {
    const isComplete =
      failureCode === null && listPendingRecords(store.snapshot.getValue().entries).length === 0;
    if (isComplete || isStopped || failureCode === 'offline') retryTimer.reset();
    else retryTimer.schedule(requestSync);
  }

  async function runUntilIdle(): Promise<void> {
    retryTimer.cancel();
    activity.setValue({ ...activity.getValue(), isSyncing: true });
    let failureCode: ServiceErrorCode | null;
    do {
      isRunRequested = false;
      failureCode = await runOnce();
    } while (isRunRequested && !isStopped);

    activeRun = null;
    scheduleRetry(failureCode);
    activity.setValue({ isSyncing: false, failureCode });
  }

  async function requestSync(): Promise<void> {
    if (isStopped) return;
    if (!activeRun && !connectivity.isOnline()) {
      activity.setValue({ isSyncing: false, failureCode: 'offline' });
      return;
    }
    isRunRequested = true;
    activeRun ??= runUntilIdle();
    await activeRun;
  }

  return {
    activity,
    requestSync,
    stop() {
      isStopped = true;
      retryTimer.reset();
    },
  };
}
