import { type AccountActions, createAccountActions } from './accountActions';
import { createRecordActions, type RecordActions } from './recordActions';
import { createSessionLifecycle } from './sessionLifecycle';
import { createSessionViews, type SessionViews } from './sessionViews';

import type { AccountServices } from '~/services/accountServices';
import { createHttpClient } from '~/services/http/httpClient';
import { createObservable } from '~/services/observable';

/** Sign-in, the record store and sync for one device, without React. */
export interface Session extends SessionViews {
  accountActions: AccountActions;
  recordActions: RecordActions;
  /** Resolves once the last sign-in is loaded from the device. Sync continues afterwards. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** The live socket is open only in the foreground, and a return to it starts a sync. */
  setForeground(isForeground: boolean): void;
}

export function createSession(services: AccountServices): Session {
  const httpClient = createHttpClient(services.httpTransport, services.connectivity);
  const isForeground = createObservable(true);
  const lifecycle = createSessionLifecycle(services, httpClient, isForeground);

  return {
    ...createSessionViews(lifecycle.phase, services.connectivity),
    accountActions: createAccountActions(lifecycle, httpClient),
    recordActions: createRecordActions(lifecycle.phase, services.clock),
    start: lifecycle.restoreSession,
    stop: lifecycle.stop,
    setForeground: isForeground.setValue,
  };
}
