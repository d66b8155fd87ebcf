import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, FigureRow, Text } from '~/components/ui';
import type { DayNumber } from '~/domain/dates';
import { BALANCE_KINDS } from '~/domain/ledger';
import { usePayslipPeriod } from '~/hooks/payslip/usePayslipPeriod';
import { useFormat } from '~/hooks/useFormat';
import { getBalanceLabel } from '~/locales/entryText';

interface PeriodCardProps {
  closeDay: DayNumber;
  caption: string;
}

/** The period's dates and the ledger's two balances at its close. */
export function PeriodCard({ closeDay, caption }: PeriodCardProps): ReactElement {
  const { formatAmount, formatDayRange } = useFormat();
  const period = usePayslipPeriod(closeDay);
  return (
    <Card tone="accent" className="gap-3">
      <View>
        <Text role="heading" variant="strong">
          {formatDayRange(period)}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      <FigureRow
        figures={BALANCE_KINDS.map((balance) => ({
          label: getBalanceLabel(balance),
          value: formatAmount(period[balance]),
        }))}
      />
    </Card>
  );
}
