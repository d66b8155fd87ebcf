import type { SessionPhase, SignedInPhase, SignedOutReason } from './sessionPhase';
import type { SessionUser } from './sessionRecord';

import type { ServiceErrorCode } from '~/services/serviceError';

export type SessionState =
  | { status: 'loading' }
  | { status: 'storageUnreadable' }
  /** `lastEmail` is set after an expired sign-in, whose records are still on the device. */
  | { status: 'signedOut'; reason: SignedOutReason; lastEmail: string | null }
  /** The first pull has not finished. `errorCode` is null while an attempt runs. */
  | { status: 'firstSync'; user: SessionUser; errorCode: ServiceErrorCode | null }
  | { status: 'needsSetup'; user: SessionUser }
  | { status: 'ready'; user: SessionUser }
  /** The account was deleted on another device. Its records can be read but not edited. */
  | { status: 'accountDeleted'; user: SessionUser };

function getSignedInState({ record: { user }, userSession }: SignedInPhase): SessionState {
  const { account, progress } = userSession.store.snapshot.getValue();
  if (account && progress.hasCompletedPull) return { status: 'ready', user };
  // Only a finished pull shows that there is no Profile for Setup to overwrite.
  if (progress.cursor !== null) return { status: 'needsSetup', user };

  const { isSyncing, failureCode } = userSession.syncEngine.activity.getValue();
  return { status: 'firstSync', user, errorCode: isSyncing ? null : failureCode };
}

export function getSessionState(phase: SessionPhase): SessionState {
  switch (phase.name) {
    case 'loading':
    case 'storageUnreadable':
      return { status: phase.name };
    case 'signedOut':
      return { status: 'signedOut', reason: phase.reason, lastEmail: null };
    case 'expired':
      return { status: 'signedOut', reason: 'expired', lastEmail: phase.record.user.email };
    case 'accountDeleted':
      return { status: 'accountDeleted', user: phase.record.user };
    case 'signedIn':
      return getSignedInState(phase);
  }
}
