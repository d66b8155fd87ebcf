import type { ReactElement } from 'react';

import { CashOutForm } from '~/components/editors/forms/CashOutForm';
import { EditedRecord } from '~/components/forms';
import { toAmount } from '~/domain/amounts';
import { getEntryFields } from '~/domain/editing/schemas';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';

export default function EditCashOutScreen(): ReactElement {
  const { cashOuts } = useAccount();
  const { formatExact } = useFormat();
  return (
    <EditedRecord records={cashOuts}>
      {(cashOut, isDeleted) => (
        <CashOutForm
          record={cashOut}
          fields={{ ...getEntryFields(cashOut), days: formatExact(toAmount(cashOut.days)) }}
          isDeleted={isDeleted}
        />
      )}
    </EditedRecord>
  );
}
