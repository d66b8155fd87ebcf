import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the previous screen, or to Home when a link or a reminder opened this one first. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
