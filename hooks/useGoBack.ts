import { router } from 'expo-router';
import { useCallback } from 'react';

import { useStartRoute } from './useStartRoute';

/** Returns to the previous screen, or to the first one when a link opened this screen directly. */
export function useGoBack(): () => void {
  const startRoute = useStartRoute();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(startRoute)),
    [startRoute]
  );
}
