import { useMemo } from 'react';

import { useReminderRecords } from './useReminderRecords';

import { getExpectedReminders, type Reminder } from '~/domain/reminders';
import { useServices } from '~/hooks/useServices';

/** Returns the soonest `maxCount` reminders. */
export function useUpcomingReminders(maxCount: number): Reminder[] {
  const { clock } = useServices();
  const records = useReminderRecords();
  return useMemo(
    () => (records ? getExpectedReminders(records, clock.now()).slice(0, maxCount) : []),
    [records, clock, maxCount]
  );
}
