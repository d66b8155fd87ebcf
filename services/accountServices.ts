import type { TokenStore } from '~/services/auth/tokenStore';
import type { Clock } from '~/services/clock';
import type { Connectivity } from '~/services/http/connectivity';
import type { HttpTransport } from '~/services/http/httpTransport';
import type { CreatePushGateway, PushPlatform } from '~/services/push/pushGateway';
import type { KeyValueStorage } from '~/services/store/keyValueStorage';
import type { OpenLiveSocket } from '~/services/sync/liveSocket';

/** The outside dependencies of sign-in, the record store and sync. */
export interface AccountServices {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  httpTransport: HttpTransport;
  openLiveSocket: OpenLiveSocket;
  connectivity: Connectivity;
  createPushGateway: CreatePushGateway;
  pushPlatform: PushPlatform;
}
