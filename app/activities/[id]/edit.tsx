import type { ReactElement } from 'react';

import { ActivityForm } from '~/components/editors/forms/ActivityForm';
import { EditedRecord } from '~/components/forms';
import { getEntryFields } from '~/domain/editing/schemas';
import { useAccount } from '~/hooks/useAccount';

export default function EditActivityScreen(): ReactElement {
  const { activities } = useAccount();
  return (
    <EditedRecord records={activities}>
      {(activity, isDeleted) => (
        <ActivityForm record={activity} fields={getEntryFields(activity)} isDeleted={isDeleted} />
      )}
    </EditedRecord>
  );
}
