import type { ReactElement } from 'react';

import { AdjustmentForm } from '~/components/editors/forms/AdjustmentForm';
import { EditedRecord } from '~/components/forms';
import { toAmount } from '~/domain/amounts';
import { getEntryFields } from '~/domain/editing/schemas';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';

export default function EditAdjustmentScreen(): ReactElement {
  const { adjustments } = useAccount();
  const { formatExact } = useFormat();
  return (
    <EditedRecord records={adjustments}>
      {(adjustment, isDeleted) => (
        <AdjustmentForm
          record={adjustment}
          fields={{
            ...getEntryFields(adjustment),
            amount: formatExact(toAmount(adjustment.amount)),
          }}
          isDeleted={isDeleted}
        />
      )}
    </EditedRecord>
  );
}
