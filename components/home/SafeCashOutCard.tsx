import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, Text } from '~/components/ui';
import { ONE_DAY } from '~/domain/amounts';
import type { SafeCashOut } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

export function SafeCashOutCard({
  amount,
  limitingCloseDay,
  isPlanEndingOnTrip,
  dip,
}: SafeCashOut): ReactElement {
  const router = useRouter();
  const { formatAmount, formatDate, formatExact } = useFormat();
  const title = t('home.cashOut.title');
  const unit = t('home.cashOut.unit', { count: amount / ONE_DAY });

  return (
    <Card tone="accent" className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View
          accessible
          role="group"
          aria-label={`${title}: ${formatExact(amount)} ${unit}`}
          className="shrink gap-0.5">
          <Text variant="label" color="muted">
            {title}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="figure">{formatExact(amount)}</Text>
            <Text variant="row" color="muted" className="text-[14px] leading-[20px]">
              {unit}
            </Text>
          </View>
        </View>
        <Button
          isCompact
          label={t('home.cashOut.action')}
          onPress={() => router.push('/cash-outs/add')}
        />
      </View>
      <Text variant="caption" color="muted">
        {limitingCloseDay === null
          ? t('home.cashOut.limitedByToday')
          : t('home.cashOut.limitedByClose', { date: formatDate(limitingCloseDay) })}
      </Text>
      {isPlanEndingOnTrip && amount > 0 && <Caveat message={t('home.cashOut.endsOnTrip')} />}
      {dip && (
        <Caveat
          message={t(amount > 0 ? 'home.cashOut.dip' : 'home.cashOut.dipWithoutCashOut', {
            amount: formatAmount(dip.balance),
            date: formatDate(dip.day),
          })}
        />
      )}
    </Card>
  );
}

function Caveat({ message }: { message: string }): ReactElement {
  return (
    <View className="mt-1.5 flex-row gap-1.5">
      <Icon name="alert-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" className="flex-1 font-medium">
        {message}
      </Text>
    </View>
  );
}
