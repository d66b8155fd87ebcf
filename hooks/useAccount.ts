import { useMemo, useSyncExternalStore } from 'react';

import { useSessionContext } from '~/contexts/SessionContext';
import type { Account } from '~/types/records';

function retainLastAccount(getAccount: () => Account | null): () => Account | null {
  let lastAccount: Account | null = null;
  return () => {
    lastAccount = getAccount() ?? lastAccount;
    return lastAccount;
  };
}

/** The user's records, or null unless the status is `ready` or `accountDeleted`. */
export function useOptionalAccount(): Account | null {
  const { account } = useSessionContext();
  return useSyncExternalStore(account.subscribe, account.getValue);
}

/**
 * The user's records, for screens that mount only when the status is `ready`. The account and each
 * of its lists keep their identity until one of their records changes.
 */
export function useAccount(): Account {
  const { account } = useSessionContext();
  // After a sign-out, a screen can still render before the navigator unmounts it.
  const getAccount = useMemo(() => retainLastAccount(account.getValue), [account]);
  const currentAccount = useSyncExternalStore(account.subscribe, getAccount);
  if (!currentAccount) throw new Error('useAccount requires the session status "ready"');
  return currentAccount;
}
