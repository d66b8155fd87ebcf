import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Card, Figure, Text } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import type { DayBalance, DayDetails } from '~/domain/calendar/dayDetails';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';

function BalanceCard({
  label,
  balance: { amount, change },
}: {
  label: string;
  balance: DayBalance;
}): ReactElement {
  const { formatAmount, formatChange } = useFormat();
  return (
    <Card className="min-w-[48%] max-w-full grow px-3.5 py-3">
      <Figure
        className="max-w-full"
        label={label}
        value={formatAmount(amount)}
        color={isDisplayedNegative(amount) ? 'negative' : 'text'}
      />
      <Text variant="caption" color={change > 0 ? 'positive' : 'muted'}>
        {change === 0
          ? t('calendar.day.noChange')
          : t('calendar.day.change', { amount: formatChange(change) })}
      </Text>
    </Card>
  );
}

/** Both balances at the end of a day, and how that day changed them. */
export function DayBalances({ balances }: Pick<DayDetails, 'balances'>): ReactElement {
  const { formatDate } = useFormat();
  const { account, openingDay } = useLedger();
  if (!balances) {
    const message = account.profile.openingFromPayslip
      ? t('calendar.day.beforePayslip')
      : t('calendar.day.beforeOpening', { date: formatDate(openingDay) });
    return <Banner tone="muted" message={message} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <BalanceCard label={t('common.daysOff')} balance={balances.daysOff} />
      <BalanceCard label={t('common.vacation')} balance={balances.vacation} />
    </View>
  );
}
