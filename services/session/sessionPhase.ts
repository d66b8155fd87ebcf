import type { SessionRecord } from './sessionRecord';
import type { UserSession } from './userSession';

import { ServiceError } from '~/services/serviceError';
import type { Account } from '~/types/records';

/** `none`: nobody has signed in. `accountDeleted`: the account and its local copy are gone. */
export type SignedOutReason = 'none' | 'signedOut' | 'expired' | 'accountDeleted';

export interface SignedInPhase {
  name: 'signedIn';
  record: SessionRecord;
  userSession: UserSession;
}

/** What is loaded and running. Screens see the `SessionState` derived from it. */
export type SessionPhase =
  | { name: 'loading' }
  | { name: 'storageUnreadable' }
  | { name: 'signedOut'; reason: Exclude<SignedOutReason, 'expired'> }
  | { name: 'expired'; record: SessionRecord }
  | { name: 'accountDeleted'; record: SessionRecord; account: Account | null }
  | SignedInPhase;

export function requireSignedIn(phase: SessionPhase): SignedInPhase {
  if (phase.name === 'signedIn') return phase;
  throw new ServiceError('signed_out', `Expected the phase signedIn, got ${phase.name}`);
}
