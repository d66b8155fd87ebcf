import { type ReactElement, useState } from 'react';

import { ActivityForm } from '~/components/editors/forms/ActivityForm';
import { LeaveForm } from '~/components/editors/forms/LeaveForm';
import type { EntryFields } from '~/domain/editing/schemas';
import { suggestActivity, suggestLeave } from '~/domain/editing/suggestions';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { usePrefill } from '~/hooks/editors/usePrefill';

export default function AddLeaveScreen(): ReactElement {
  const leave = usePrefill(suggestLeave);
  const suggestions = usePrefill((ledger, prefill) => ({
    home: suggestLeave(ledger, { ...prefill, kind: 'home' }).fields,
    vacation: suggestLeave(ledger, { ...prefill, kind: 'vacation' }).fields,
  }));
  const activity = usePrefill(suggestActivity);
  const [activitySource, setActivitySource] = useState<EntrySource<'activity'> | null>(null);

  // The form changes without navigation, which would ask to discard the input that it keeps.
  function switchToActivity(
    { startDate, endDate, note }: EntryFields<'leave'>,
    isDirty: boolean
  ): void {
    const input = isDirty ? { startDate, endDate, note } : {};
    setActivitySource({ fields: { ...activity.fields, ...input }, hasUnsavedInput: isDirty });
  }

  return activitySource ? (
    <ActivityForm {...activitySource} />
  ) : (
    <LeaveForm {...leave} suggestions={suggestions} onSwitchToActivity={switchToActivity} />
  );
}
