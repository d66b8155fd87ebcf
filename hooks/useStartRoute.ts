import { useSession } from './useSession';

/** Returns the first screen for the session's status. */
export function useStartRoute(): string {
  const { status } = useSession();
  if (status === 'signedOut') {
    return '/auth/sign-in';
  }
  return status === 'needsSetup' ? '/setup' : '/';
}
