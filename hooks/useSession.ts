import { useMemo, useSyncExternalStore } from 'react';

import { useSessionContext } from '~/contexts/SessionContext';
import type { AccountActions } from '~/services/session/accountActions';
import type { SessionUser } from '~/services/session/sessionRecord';
import type { SessionState } from '~/services/session/sessionState';

export { getErrorCode, type ServiceErrorCode } from '~/services/serviceError';

export type SessionValue = SessionState & AccountActions & { user: SessionUser | null };

/** The sign-in status and the account actions. The actions keep their identity. */
export function useSession(): SessionValue {
  const { state, accountActions } = useSessionContext();
  const currentState = useSyncExternalStore(state.subscribe, state.getValue);
  return useMemo(
    () => ({ user: null, ...currentState, ...accountActions }),
    [currentState, accountActions]
  );
}
