import type { ReactElement } from 'react';

import { LeaveForm } from '~/components/editors/forms/LeaveForm';
import { EditedRecord } from '~/components/forms';
import { getEntryFields } from '~/domain/editing/schemas';
import { useAccount } from '~/hooks/useAccount';

export default function EditLeaveScreen(): ReactElement {
  const { leaves } = useAccount();
  return (
    <EditedRecord records={leaves}>
      {(leave, isDeleted) => (
        <LeaveForm record={leave} fields={getEntryFields(leave)} isDeleted={isDeleted} />
      )}
    </EditedRecord>
  );
}
