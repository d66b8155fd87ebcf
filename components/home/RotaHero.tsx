import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RotaProgress } from './RotaProgress';
import { describeRota } from './describeRota';

import { Card, Icon, Text, Touchable, type IconName } from '~/components/ui';
import type { Tone } from '~/constants/theme';
import { toIsoDate } from '~/domain/dates';
import type { RotaStatus } from '~/domain/rotaStatus';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

export function RotaHero({ status }: { status: RotaStatus }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const format = useFormat();
  const { icon, tone, label, progress, headline, nextTrip } = describeRota(status, today, format);
  const { phase, trip, recentTrip, isTodayMissing } = status;
  const openToday = (): void => router.navigate(`/calendar?date=${toIsoDate(today)}`);

  return (
    <Card tone={tone} className="p-0">
      <Touchable
        accessibilityHint={t('home.rota.openHint')}
        onPress={openToday}
        className="gap-1.5 px-4 pb-3 pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row items-center gap-1.5">
            <Icon name={icon} size={19} color={tone} />
            <Text variant="label" color={tone} className="shrink text-[14px] leading-[20px]">
              {label}
            </Text>
          </View>
          {progress && (
            <Text color={tone} className="text-[14px] leading-[20px]">
              {progress}
            </Text>
          )}
        </View>
        <View>
          <Text variant="title">{headline}</Text>
          {nextTrip && <Text className="text-[14px] leading-[20px]">{nextTrip}</Text>}
        </View>
        {phase && <RotaProgress phase={phase} tone={tone} />}
      </Touchable>
      {isTodayMissing && (
        <HeroAction icon="plus" tone={tone} label={t('home.rota.logToday')} onPress={openToday} />
      )}
      {recentTrip && (
        <HeroAction
          icon="home-clock-outline"
          tone={tone}
          label={t('home.rota.homeDateMoved', {
            date: format.formatWeekdayDate(recentTrip.endDay),
          })}
          onPress={() => router.push(`/trips/${recentTrip.record.id}/move`)}
        />
      )}
      {trip && (
        <HeroAction
          icon="swap-horizontal"
          tone={tone}
          label={t('home.rota.crewChangeMoved')}
          onPress={() => router.push(`/trips/${trip.record.id}/move`)}
        />
      )}
    </Card>
  );
}

interface HeroActionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

function HeroAction({ icon, tone, label, onPress }: HeroActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="mx-4 flex-row items-center gap-1.5 border-t border-text/10 py-2">
      <Icon name={icon} size={19} color={tone} />
      <Text variant="label" color={tone} className="flex-1 text-[14px] leading-[20px]">
        {label}
      </Text>
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}
