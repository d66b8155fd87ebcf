import type { ReactElement } from 'react';

import { CheckStatusRow } from './CheckStatusRow';

import { useLastClosedDay } from '~/hooks/payslip/useCheckStatus';

/** The list row for the last closed period. Renders nothing until a period has closed. */
export function PayslipRow(): ReactElement | null {
  const closeDay = useLastClosedDay();
  return closeDay === null ? null : <CheckStatusRow closeDay={closeDay} />;
}
