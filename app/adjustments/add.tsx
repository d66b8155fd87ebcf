import type { ReactElement } from 'react';

import { AdjustmentForm } from '~/components/editors/forms/AdjustmentForm';
import { toAmount } from '~/domain/amounts';
import { toIsoDate } from '~/domain/dates';
import { usePrefill } from '~/hooks/editors/usePrefill';
import { useFormat } from '~/hooks/useFormat';

export default function AddAdjustmentScreen(): ReactElement {
  const { formatExact } = useFormat();
  const fields = usePrefill(({ today }, { date, balance, amount, reason }) => ({
    date: date ?? toIsoDate(today),
    balance: balance ?? 'daysOff',
    amount: amount ? formatExact(toAmount(amount)) : '',
    reason: reason ?? '',
  }));
  return <AdjustmentForm fields={fields} />;
}
