import type { AxiosAdapter } from 'axios';

import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { createFaultyLink, type FaultyLink } from './faultyLink';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import type { SettableClock } from './settableClock';
import { createStorageTokenStore } from './storageTokenStore';
import {
  createSwitchableConnectivity,
  type SwitchableConnectivity,
} from './switchableConnectivity';

import type { AccountServices } from '~/services/accountServices';
import type { OpenLiveSocket } from '~/services/sync/liveSocket';

/** One device's `AccountServices`, with the controls of its stand-ins. */
export interface AccountStandIns extends AccountServices {
  clock: SettableClock;
  storage: MemoryStorage;
  /** Backs `tokenStore`, apart from `storage` as on a phone. */
  tokenStorage: MemoryStorage;
  connectivity: SwitchableConnectivity;
  link: FaultyLink;
  pushGateway: FakePushGateway;
}

export interface ServerConnection {
  apiUrl?: string;
  adapter: AxiosAdapter;
  openLiveSocket: OpenLiveSocket;
}

export function createAccountStandIns(
  { apiUrl = 'https://api.shoredays.test', adapter, openLiveSocket }: ServerConnection,
  clock: SettableClock,
  createId: () => string
): AccountStandIns {
  const tokenStorage = createMemoryStorage();
  const link = createFaultyLink(adapter);
  const pushGateway = createFakePushGateway();

  return {
    clock,
    createId,
    storage: createMemoryStorage(),
    tokenStorage,
    tokenStore: createStorageTokenStore(tokenStorage),
    link,
    httpTransport: { apiUrl, adapter: link.adapter },
    openLiveSocket,
    connectivity: createSwitchableConnectivity(),
    pushGateway,
    createPushGateway: () => pushGateway,
    pushPlatform: 'ios',
  };
}
