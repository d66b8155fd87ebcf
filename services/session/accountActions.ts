import noop from 'lodash/noop';

import type { SessionLifecycle } from './sessionLifecycle';
import { requireSignedIn, type SessionPhase } from './sessionPhase';

import {
  createAccount,
  deleteServerAccount,
  fetchAccountDetails,
  requestConfirmationCode,
  requestMailedCode,
  requestTokens,
  resetPassword,
  revokeRefreshToken,
  submitConfirmationCode,
} from '~/services/auth/accountApi';
import type { ApiRequester } from '~/services/http/apiRequest';

/** Each action rejects with a `ServiceError`. */
export interface AccountActions {
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  requestMagicLink(email: string): Promise<void>;
  confirmMagicLink(email: string, code: string): Promise<void>;
  requestReset(email: string): Promise<void>;
  confirmReset(email: string, code: string, password: string): Promise<void>;
  confirmEmail(code: string): Promise<void>;
  /** Sets `user.isEmailConfirmed` instead, if another device has confirmed the address. */
  resendConfirmation(): Promise<void>;
  /** Clears `user.wasPasswordRemoved`. */
  dismissPasswordNotice(): Promise<void>;
  /** Works offline, and discards unsent records: warn first if there are any. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, and only then on the device. */
  deleteAccount(): Promise<void>;
  /** Removes the records that a deleted account or an expired sign-in left on the device. */
  removeLocalCopy(): Promise<void>;
  /** Repeats the step that failed in `storageUnreadable` or `firstSync`. Never rejects. */
  retryLoading(): Promise<void>;
}

export function createAccountActions(
  lifecycle: SessionLifecycle,
  httpClient: ApiRequester
): AccountActions {
  const { phase, beginSession, endSession, updateUser } = lifecycle;

  /** Does not wait for the replies, so that a slow link cannot delay the sign-out. */
  function reportSignOut(current: SessionPhase): void {
    if (current.name !== 'signedIn') return;
    const { client, pushGateway } = current.userSession;
    pushGateway
      .unregister(current.record.installationId)
      .catch(noop)
      .then(() => revokeRefreshToken(httpClient, client.getRefreshToken()))
      .catch(noop);
  }

  return {
    signUp: (email, password) => beginSession(createAccount(httpClient, { email, password })),
    signIn: (email, password) =>
      beginSession(requestTokens(httpClient, '/auth/login', { email, password })),
    requestMagicLink: (email) => requestMailedCode(httpClient, '/auth/magic', email),
    confirmMagicLink: (email, code) =>
      beginSession(requestTokens(httpClient, '/auth/magic/confirm', { email, code })),
    requestReset: (email) => requestMailedCode(httpClient, '/auth/reset', email),
    confirmReset: (email, code, password) =>
      beginSession(resetPassword(httpClient, { email, password }, code)),
    async confirmEmail(code) {
      const { client } = requireSignedIn(phase.getValue()).userSession;
      const { userId, emailConfirmed } = await submitConfirmationCode(client, code);
      await updateUser(userId, { isEmailConfirmed: emailConfirmed });
    },
    async resendConfirmation() {
      const { client } = requireSignedIn(phase.getValue()).userSession;
      const { userId, emailConfirmed } = await fetchAccountDetails(client);
      if (emailConfirmed) await updateUser(userId, { isEmailConfirmed: true });
      else await requestConfirmationCode(client);
    },
    async dismissPasswordNotice() {
      const { userId } = requireSignedIn(phase.getValue()).record.user;
      await updateUser(userId, { wasPasswordRemoved: false });
    },
    signOut: () => endSession('signedOut', reportSignOut),
    deleteAccount: () =>
      endSession('accountDeleted', (current) =>
        deleteServerAccount(requireSignedIn(current).userSession.client)
      ),
    removeLocalCopy: () =>
      endSession(
        phase.getValue().name === 'accountDeleted' ? 'accountDeleted' : 'signedOut',
        reportSignOut
      ),
    retryLoading() {
      const current = phase.getValue();
      if (current.name === 'signedIn') return current.userSession.syncEngine.requestSync();
      return lifecycle.restoreSession();
    },
  };
}
