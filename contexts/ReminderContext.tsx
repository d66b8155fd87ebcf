import { createContext, type PropsWithChildren, type ReactElement } from 'react';

import { useReminderNavigation } from '~/hooks/reminders/useReminderNavigation';
import {
  type ReminderScheduling,
  useReminderScheduling,
} from '~/hooks/reminders/useReminderScheduling';

export const ReminderContext = createContext<ReminderScheduling | null>(null);

/** Must stay mounted for every session status, because it also cancels the reminders. */
export function ReminderProvider({ children }: PropsWithChildren): ReactElement {
  const scheduling = useReminderScheduling();
  useReminderNavigation();
  return <ReminderContext value={scheduling}>{children}</ReminderContext>;
}
