import { useMemo } from 'react';

import type { ReminderRecords } from '~/domain/reminders';
import { useOptionalAccount } from '~/hooks/useAccount';
import { useTimeZone } from '~/hooks/useTimeZone';

/** Keeps its identity when other records change, so that a trip edit causes no reconciliation. */
export function useReminderRecords(): ReminderRecords | null {
  const { profile, events, payRuleChanges } = useOptionalAccount() ?? {};
  const timeZone = useTimeZone();
  return useMemo(
    () =>
      profile && events && payRuleChanges
        ? { profile: { ...profile, timeZone }, events, payRuleChanges }
        : null,
    [profile, timeZone, events, payRuleChanges]
  );
}
