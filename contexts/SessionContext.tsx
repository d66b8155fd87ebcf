import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

import { useServices } from '~/hooks/useServices';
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

export function useSessionContext(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
