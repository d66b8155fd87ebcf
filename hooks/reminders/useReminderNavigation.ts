import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '~/hooks/useServices';
import { useSession } from '~/hooks/useSession';

/** Opens the route of a pressed reminder. A press at cold start waits until the session is ready. */
export function useReminderNavigation(): void {
  const { notificationScheduler } = useServices();
  const isReady = useSession().status === 'ready';
  const router = useRouter();

  useEffect(() => {
    if (!isReady) return;
    return notificationScheduler.subscribeToPresses((route) => {
      // From a screen above the tabs, `navigate` would push a second copy of the tabs.
      const isTabRoute = route.startsWith('/calendar');
      if (isTabRoute && router.canDismiss()) router.dismissTo(route);
      else router.navigate(route);
    });
  }, [isReady, notificationScheduler, router]);
}
