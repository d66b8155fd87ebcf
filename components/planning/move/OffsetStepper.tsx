import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconButton, Text } from '~/components/ui';
import type { DayNumber } from '~/domain/dates';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormat } from '~/hooks/useFormat';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

interface OffsetStepperProps {
  plannedDay: DayNumber;
  offsetDays: number;
  onChange(offsetDays: number): void;
}

export function OffsetStepper({
  plannedDay,
  offsetDays,
  onChange,
}: OffsetStepperProps): ReactElement {
  const { haptics } = useServices();
  const { formatWeekdayDate } = useFormat();
  const offsetText = describeOffset(offsetDays);
  useAnnouncement(offsetText);

  /** Skips zero, which would move nothing. */
  function changeBy(step: number): void {
    haptics.signalSelection();
    onChange(offsetDays + step === 0 ? step : offsetDays + step);
  }

  return (
    <Card tone="accent" className="flex-row items-center gap-2">
      <IconButton
        icon="minus"
        variant="background"
        label={t('planning.move.oneDayEarlier')}
        onPress={() => changeBy(-1)}
      />
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="title" className="text-center text-[22px] leading-[28px]">
          {offsetText}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {t('planning.move.plannedFor', { date: formatWeekdayDate(plannedDay) })}
        </Text>
      </View>
      <IconButton
        icon="plus"
        variant="background"
        label={t('planning.move.oneDayLater')}
        onPress={() => changeBy(1)}
      />
    </Card>
  );
}

function describeOffset(offsetDays: number): string {
  if (offsetDays === 0) return t('planning.move.unchanged');
  const count = Math.abs(offsetDays);
  return t(offsetDays > 0 ? 'planning.move.later' : 'planning.move.earlier', { count });
}
