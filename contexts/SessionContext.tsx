import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

import { useServices } from '~/hooks/useServices';
import { createObservable } from '~/services/observable';
import { createSession, type Session } from '~/services/session/session';

const SessionContext = createContext<Session | null>(null);

/** The context value never changes. The hooks subscribe to the part that they read. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    void session.start();
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setForeground(appState !== 'background')
    );
    return () => {
      subscription.remove();
      void session.stop();
    };
  }, [session]);

  return <SessionContext.Provider value={session}>{children}</SessionContext.Provider>;
}

/** While `isPaused`, the children keep the records that they have, so a save does not render them. */
export function PausableAccountProvider({
  isPaused,
  children,
}: PropsWithChildren<{ isPaused: boolean }>): ReactElement {
  const session = useSessionContext();
  const [account] = useState(() => createObservable(session.account.getValue()));

  // A layout effect, so that outdated records are replaced before the first paint after a pause.
  useLayoutEffect(() => {
    if (isPaused) return;
    const copyAccount = (): void => account.setValue(session.account.getValue());
    copyAccount();
    return session.account.subscribe(copyAccount);
  }, [isPaused, session, account]);

  const pausableSession = useMemo(() => ({ ...session, account }), [session, account]);
  return <SessionContext.Provider value={pausableSession}>{children}</SessionContext.Provider>;
}

export function useSessionContext(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
