import type { ReactElement } from 'react';

import { CashOutForm } from '~/components/editors/forms/CashOutForm';
import { toIsoDate } from '~/domain/dates';
import { usePrefill } from '~/hooks/editors/usePrefill';

export default function AddCashOutScreen(): ReactElement {
  const fields = usePrefill(({ today }, { date }) => ({
    date: date ?? toIsoDate(today),
    days: '',
    note: '',
  }));
  return <CashOutForm fields={fields} />;
}
