import { useMemo } from 'react';

import { getExpectedReminders, type Reminder } from '~/domain/reminders';
import { useAccount } from '~/hooks/useAccount';
import { useServices } from '~/hooks/useServices';

/** Returns the soonest `maxCount` reminders. */
export function useUpcomingReminders(maxCount: number): Reminder[] {
  const { clock } = useServices();
  const account = useAccount();
  return useMemo(
    () => getExpectedReminders(account, clock.now()).slice(0, maxCount),
    [account, clock, maxCount]
  );
}
