import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, Text } from '~/components/ui';
import { ONE_DAY } from '~/domain/amounts';
import type { DayNumber } from '~/domain/dates';
import type { SafeCashOut } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

interface SafeCashOutCardProps {
  safe: SafeCashOut;
  cashOutDay: DayNumber;
  hasUnloggedDays: boolean;
  onUseAll(): void;
}

export function SafeCashOutCard({
  safe,
  cashOutDay,
  hasUnloggedDays,
  onUseAll,
}: SafeCashOutCardProps): ReactElement {
  const { formatDate, formatExact } = useFormat();
  const isFuture = cashOutDay > useToday();
  const label = isFuture
    ? t('editors.cashOut.safeFrom', { date: formatDate(cashOutDay) })
    : t('editors.cashOut.safe');
  const amount = formatExact(safe.amount);
  const unit = t('editors.dayUnit', { count: safe.amount / ONE_DAY });
  const limit =
    safe.limitingCloseDay === null
      ? t(isFuture ? 'editors.cashOut.limitedByDate' : 'editors.cashOut.limitedByToday')
      : t('editors.cashOut.limitedByClose', { date: formatDate(safe.limitingCloseDay) });
  const hasSafeAmount = safe.amount > 0;

  return (
    <Card tone="accent" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View accessible role="group" aria-label={`${label}: ${amount} ${unit}`} className="shrink">
          <Text variant="label" color="muted">
            {label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="figure">{amount}</Text>
            <Text variant="row" color="muted">
              {unit}
            </Text>
          </View>
        </View>
        {hasSafeAmount && (
          <Button
            isCompact
            variant="tinted"
            className="bg-background"
            label={t('editors.cashOut.useAll')}
            onPress={onUseAll}
          />
        )}
      </View>
      <Text variant="caption" color="muted">
        {limit}
      </Text>
      {hasSafeAmount && safe.isPlanEndingOnTrip && (
        <Caveat message={t('editors.cashOut.planEndsOnTrip')} />
      )}
      {hasSafeAmount && hasUnloggedDays && <Caveat message={t('editors.cashOut.unloggedDays')} />}
    </Card>
  );
}

function Caveat({ message }: { message: string }): ReactElement {
  return (
    <View className="mt-1.5 flex-row gap-2">
      <Icon name="alert-outline" size={17} color="warning" />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
