import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import type { SessionPhase, SignedInPhase } from './sessionPhase';
import {
  loadSessionRecord,
  removeDeviceData,
  saveSessionRecord,
  type SessionRecord,
  type SessionUser,
} from './sessionRecord';
import { startUserSession } from './userSession';

import type { AccountServices } from '~/services/accountServices';
import { revokeRefreshToken, type TokenResponse } from '~/services/auth/accountApi';
import type { RevocationCode } from '~/services/auth/authorizedClient';
import { toStoredTokens } from '~/services/auth/storedTokens';
import type { StoredTokens } from '~/services/auth/tokenStore';
import type { ApiRequester } from '~/services/http/apiRequest';
import { createObservable, type ReadonlyObservable } from '~/services/observable';
import { ServiceError, throwStorageError } from '~/services/serviceError';
import { openRecordStore, type RecordStore } from '~/services/store/recordStore';
import { createTaskQueue } from '~/services/taskQueue';

type EndReason = 'signedOut' | 'accountDeleted';
type NotifyServer = (phase: SessionPhase) => Promise<void> | void;

/** The transitions between phases. They run one at a time, in call order. */
export interface SessionLifecycle {
  phase: ReadonlyObservable<SessionPhase>;
  /** Loads the last sign-in from the device. It needs no network. */
  restoreSession(): Promise<void>;
  /** Drops `reply` if another sign-in or a sign-out is made before it arrives. */
  beginSession(reply: Promise<TokenResponse>): Promise<void>;
  updateUser(userId: string, changedFields: Partial<SessionUser>): Promise<void>;
  /** Removes the user's data from the device, unless `notifyServer` rejects. */
  endSession(reason: EndReason, notifyServer: NotifyServer): Promise<void>;
  stop(): Promise<void>;
}

export function createSessionLifecycle(
  services: AccountServices,
  httpClient: ApiRequester,
  isForeground: ReadonlyObservable<boolean>
): SessionLifecycle {
  const { storage, tokenStore } = services;
  const phase = createObservable<SessionPhase>({ name: 'loading' });
  const { enqueue } = createTaskQueue();
  // Increases with each sign-in and sign-out.
  let epoch = 0;

  async function stopUserSession(): Promise<void> {
    const current = phase.getValue();
    if (current.name === 'signedIn') await current.userSession.stop();
  }

  function startPhase(
    record: SessionRecord,
    store: RecordStore,
    tokens: StoredTokens
  ): SignedInPhase {
    const userSession = startUserSession({
      services,
      httpClient,
      store,
      tokens,
      isForeground,
      onRefreshed: ({ userId, emailConfirmed }) =>
        updateUser(userId, { isEmailConfirmed: emailConfirmed }),
      onRevoked: (code) => enqueue(() => handleRevocation(store, code)),
    });
    return { name: 'signedIn', record, userSession };
  }

  async function loadPhase(): Promise<SessionPhase> {
    const record = await loadSessionRecord(storage);
    if (record?.state === 'removing') await removeDeviceData(services, record);
    if (!record || record.state === 'removing') return { name: 'signedOut', reason: 'none' };

    const { userId } = record.user;
    if (record.state === 'accountDeleted') {
      const { account } = (await openRecordStore(services, userId)).snapshot.getValue();
      return { name: 'accountDeleted', record, account };
    }
    const tokens = await tokenStore.load();
    if (tokens?.userId !== userId) return { name: 'expired', record };
    return startPhase(record, await openRecordStore(services, userId), tokens);
  }

  async function restoreSession(): Promise<void> {
    await stopUserSession();
    phase.setValue(await loadPhase().catch(() => ({ name: 'storageUnreadable' as const })));
  }

  async function beginSession(response: TokenResponse, requestEpoch: number): Promise<void> {
    if (requestEpoch !== epoch) {
      revokeRefreshToken(httpClient, response.refreshToken).catch(noop);
      throw new ServiceError('signed_out', `Sign-in epoch is ${requestEpoch}, not ${epoch}`);
    }
    epoch += 1;

    const { userId, email, emailConfirmed, passwordRemoved } = response;
    const tokens = toStoredTokens(response, services.clock.now());
    const record: SessionRecord = {
      state: 'active',
      user: {
        userId,
        email,
        isEmailConfirmed: emailConfirmed,
        wasPasswordRemoved: passwordRemoved,
      },
      installationId: services.createId(),
    };

    await stopUserSession();
    try {
      const store = await openRecordStore(services, userId);
      // Every sign-in pulls everything, because the server may have been restored from a backup.
      await store.saveProgress({ cursor: null });
      await tokenStore.save(tokens);
      await saveSessionRecord(storage, record);

      const signedIn = startPhase(record, store, tokens);
      phase.setValue(signedIn);
      const { pushGateway } = signedIn.userSession;
      pushGateway.register(userId, record.installationId, services.pushPlatform).catch(noop);
    } catch (error) {
      await restoreSession();
      throwStorageError(error);
    }
  }

  /** If a write here fails, the next start learns of the revocation from the server again. */
  async function handleRevocation(store: RecordStore, code: RevocationCode): Promise<void> {
    const current = phase.getValue();
    if (current.name !== 'signedIn' || current.userSession.store !== store) return;
    await stopUserSession();

    if (code === 'session_expired') {
      await tokenStore.clear().catch(noop);
      phase.setValue({ name: 'expired', record: current.record });
      return;
    }
    const record: SessionRecord = { ...current.record, state: 'accountDeleted' };
    await saveSessionRecord(storage, record).then(tokenStore.clear).catch(noop);
    phase.setValue({ name: 'accountDeleted', record, account: store.snapshot.getValue().account });
  }

  function updateUser(userId: string, changedFields: Partial<SessionUser>): Promise<void> {
    return enqueue(async () => {
      const current = phase.getValue();
      if (current.name !== 'signedIn' || current.record.user.userId !== userId) return;
      const record = { ...current.record, user: { ...current.record.user, ...changedFields } };
      if (isEqual(record, current.record)) return;
      phase.setValue({ ...current, record });
      // If the write fails, a notice shows once more after the next start.
      await saveSessionRecord(storage, record).catch(noop);
    });
  }

  async function endSession(reason: EndReason, notifyServer: NotifyServer): Promise<void> {
    const current = phase.getValue();
    await notifyServer(current);
    if (!('record' in current)) return;

    epoch += 1;
    await stopUserSession();
    try {
      await removeDeviceData(services, current.record);
      phase.setValue({ name: 'signedOut', reason });
    } catch (error) {
      phase.setValue({ name: 'storageUnreadable' });
      throwStorageError(error);
    }
  }

  return {
    phase,
    updateUser,
    restoreSession: () => enqueue(restoreSession),
    async beginSession(reply) {
      const requestEpoch = epoch;
      const response = await reply;
      await enqueue(() => beginSession(response, requestEpoch));
    },
    endSession: (reason, notifyServer) => enqueue(() => endSession(reason, notifyServer)),
    stop: () => enqueue(stopUserSession),
  };
}
