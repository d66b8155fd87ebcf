import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text, Touchable } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { toIsoDate, type DayRange } from '~/domain/dates';
import type { SheetController } from '~/hooks/useSheet';
import { t } from '~/locales';

const ACTIONS = [
  { name: 'trip', pathname: '/trips/add', style: ENTRY_STYLES.onBoard },
  { name: 'leave', pathname: '/leaves/add', style: ENTRY_STYLES.home },
  { name: 'activity', pathname: '/activities/add', style: ENTRY_STYLES.training },
  { name: 'event', pathname: '/events/add', style: ENTRY_STYLES.event },
] as const;

/** An editor chooses its own default for a day that is omitted. */
interface AddActionsProps extends Partial<DayRange> {
  /** The sheet that holds the actions. It closes before an editor opens. */
  sheet: SheetController;
  offersRota?: boolean;
}

export function AddActions({ sheet, startDay, endDay, offersRota }: AddActionsProps): ReactElement {
  const router = useRouter();
  const params = {
    ...(startDay !== undefined && { startDate: toIsoDate(startDay) }),
    ...(endDay !== undefined && { endDate: toIsoDate(endDay) }),
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS.map(({ name, pathname, style }) => (
          <Touchable
            key={name}
            aria-label={t(`calendar.add.${name}`)}
            onPress={() => sheet.close(() => router.push({ pathname, params }))}
            className="min-h-14 grow basis-[40%] flex-row items-center gap-2.5 rounded-2xl border border-border px-3 py-2">
            <Icon name={style.icon} color={style.tone} />
            <Text
              variant="label"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              className="flex-1 text-[14px] leading-[18px]">
              {t(`calendar.add.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {offersRota && (
        <Button
          variant="tinted"
          icon="calendar-sync-outline"
          label={t('calendar.add.rota')}
          onPress={() => sheet.close(() => router.push('/rota/plan'))}
        />
      )}
    </>
  );
}
