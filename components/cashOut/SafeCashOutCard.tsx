import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '~/components/ui';
import { ONE_DAY } from '~/domain/amounts';
import type { DayNumber } from '~/domain/dates';
import type { SafeCashOut } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

interface SafeCashOutCardProps {
  safe: SafeCashOut;
  /** The date of the cash-out. The card names it when it is in the future. */
  day?: DayNumber;
  action: ReactNode;
  /** Follows the caveat for a plan that ends on a trip. */
  caveat?: string;
}

export function SafeCashOutCard({ safe, day, action, caveat }: SafeCashOutCardProps): ReactElement {
  const { formatDate, formatExact } = useFormat();
  const today = useToday();
  const isFuture = day !== undefined && day > today;
  const title = isFuture
    ? t('editors.cashOut.safeFrom', { date: formatDate(day) })
    : t('editors.cashOut.safe');
  const amount = formatExact(safe.amount);
  const unit = t('editors.dayUnit', { count: safe.amount / ONE_DAY });
  const limit =
    safe.limitingCloseDay === null
      ? t(isFuture ? 'editors.cashOut.limitedByDate' : 'editors.cashOut.limitedByToday')
      : t('editors.cashOut.limitedByClose', { date: formatDate(safe.limitingCloseDay) });

  return (
    <Card tone="accent" className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View
          accessible
          role="group"
          aria-label={`${title}: ${amount} ${unit}`}
          className="min-w-[52%] flex-1 gap-0.5">
          <Text variant="label" color="muted">
            {title}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="figure">{amount}</Text>
            <Text variant="row" color="muted" className="text-[14px] leading-[20px]">
              {unit}
            </Text>
          </View>
        </View>
        {action}
      </View>
      <Text variant="caption" color="muted">
        {limit}
      </Text>
      {safe.isPlanEndingOnTrip && safe.amount > 0 && (
        <Caveat message={t('editors.cashOut.planEndsOnTrip')} />
      )}
      {!!caveat && <Caveat message={caveat} />}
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
