import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PayslipScreen } from '~/components/payslip/PayslipScreen';
import { useRouteCloseDay } from '~/hooks/payslip/usePayslipPeriod';

export default function PayslipRoute(): ReactElement {
  const { closeDate } = useLocalSearchParams<{ closeDate: string }>();
  const closeDay = useRouteCloseDay(closeDate);
  return closeDay === null ? <Redirect href="/ledger" /> : <PayslipScreen closeDay={closeDay} />;
}
