import type { AccountServices } from '~/services/accountServices';
import type { AccountDetails } from '~/services/auth/accountApi';
import {
  type AuthorizedClient,
  createAuthorizedClient,
  type RevocationCode,
} from '~/services/auth/authorizedClient';
import type { StoredTokens } from '~/services/auth/tokenStore';
import type { ApiRequester } from '~/services/http/apiRequest';
import type { ReadonlyObservable } from '~/services/observable';
import type { PushGateway } from '~/services/push/pushGateway';
import type { RecordStore } from '~/services/store/recordStore';
import { createLiveUpdates } from '~/services/sync/liveUpdates';
import { createSyncEngine, type SyncEngine } from '~/services/sync/syncEngine';

/** The running parts of one sign-in. */
export interface UserSession {
  store: RecordStore;
  client: AuthorizedClient;
  syncEngine: SyncEngine;
  pushGateway: PushGateway;
  /** Once it resolves, no late reply can write to storage or to the token store. */
  stop(): Promise<void>;
}

interface UserSessionOptions {
  services: AccountServices;
  httpClient: ApiRequester;
  store: RecordStore;
  tokens: StoredTokens;
  isForeground: ReadonlyObservable<boolean>;
  onRefreshed(details: AccountDetails): void;
  onRevoked(code: RevocationCode): void;
}

/** Syncs at once, and again on reconnect, on resume and on a live signal. */
export function startUserSession(options: UserSessionOptions): UserSession {
  const { services, store, isForeground } = options;
  const { clock, connectivity, tokenStore } = services;
  const client = createAuthorizedClient({ ...options, tokenStore, clock });
  const syncEngine = createSyncEngine({ client, store, connectivity, clock });
  const liveUpdates = createLiveUpdates({
    apiUrl: services.httpTransport.apiUrl,
    openLiveSocket: services.openLiveSocket,
    getAccessToken: client.getAccessToken,
    onSignal: syncEngine.requestSync,
  });

  function updateLiveConnection(): void {
    liveUpdates.setEnabled(connectivity.isOnline() && isForeground.getValue());
  }

  const unsubscribeFunctions = [
    connectivity.subscribe(updateLiveConnection),
    connectivity.subscribe(syncEngine.requestSync),
    isForeground.subscribe(updateLiveConnection),
    isForeground.subscribe(() => isForeground.getValue() && syncEngine.requestSync()),
  ];
  void syncEngine.requestSync();
  updateLiveConnection();

  return {
    store,
    client,
    syncEngine,
    pushGateway: services.createPushGateway(client),
    async stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      liveUpdates.setEnabled(false);
      syncEngine.stop();
      await Promise.all([client.detach(), store.close()]);
    },
  };
}
