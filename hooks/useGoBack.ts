import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from './useSession';

/** Returns to the previous screen, or to the first one when a link opened this screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  const { status } = useSession();
  return useCallback(() => {
    if (router.canGoBack()) {
      router.back();
    } else if (status === 'signedOut') {
      router.replace('/auth/sign-in');
    } else {
      router.replace(status === 'needsSetup' ? '/setup' : '/');
    }
  }, [router, status]);
}
