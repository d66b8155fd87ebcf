import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MeaningCard } from './MeaningCard';

import { Card, Icon, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { DayNumber } from '~/domain/dates';
import { listNextCloses } from '~/domain/profile/payPeriod';
import type { PayPeriodFields } from '~/domain/profile/payRuleInput';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

const CLOSE_COUNT = 3;

interface NextClosesProps {
  label: string;
  /** Undefined while the typed period is invalid. */
  period: PayPeriodFields | undefined;
  startDay: DayNumber;
}

export function NextCloses({ label, period, startDay }: NextClosesProps): ReactElement {
  const { formatDate, formatWeekday } = useFormat();
  if (!period) {
    return <MeaningCard {...ENTRY_STYLES.periodClose} caption={t('setup.period.invalid')} />;
  }

  const closeDays = listNextCloses(period, startDay, CLOSE_COUNT);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${closeDays.map((day) => formatDate(day)).join(', ')}`}
      tone="accent"
      className="gap-2.5 p-3">
      <View className="flex-row items-center gap-1.5 px-1">
        <Icon name={ENTRY_STYLES.periodClose.icon} size={18} color="accent" />
        <Text variant="label" color="accent" className="flex-1">
          {label}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {closeDays.map((day) => (
          <View
            key={day}
            className="min-w-[30%] grow items-center rounded-xl bg-background px-2 py-2">
            <Text variant="caption" color="muted">
              {formatWeekday(day)}
            </Text>
            <Text variant="strong">{formatDate(day)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
