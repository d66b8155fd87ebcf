import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '~/components/ui';
import { LIMITED_FONT_SCALE, type Tone } from '~/constants/theme';
import { getDayCount, type DayNumber, type DayRange } from '~/domain/dates';
import type { DayType } from '~/domain/ledger';
import type { RotaPhase } from '~/domain/rotaStatus';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';

/** A longer phase has no room for one mark per day, and is drawn as solid bars. */
const MAX_MARKED_DAY_COUNT = 35;

const BAR_CLASSES: Record<DayType, string> = {
  travel: 'bg-travel',
  onBoard: 'bg-onboard',
  activity: 'bg-activity',
  homeLeave: 'bg-home',
  vacation: 'bg-vacation',
};

export function RotaProgress({ phase, tone }: { phase: RotaPhase; tone: Tone }): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useFormat();
  const hasDayMarks = getDayCount(phase) <= MAX_MARKED_DAY_COUNT;

  return (
    <View className="mt-1 gap-1.5">
      <View className="h-2 flex-row gap-0.5">
        {phase.segments.flatMap((segment) =>
          (hasDayMarks ? splitIntoDays(segment) : splitAfterDay(segment, today)).map((bar) => (
            <View
              key={bar.startDay}
              style={{ flex: getDayCount(bar) }}
              className={twMerge(
                'rounded-[3px]',
                BAR_CLASSES[segment.dayType],
                bar.startDay > today ? 'opacity-25' : 'opacity-100'
              )}
            />
          ))
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color={tone} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {formatWeekdayDate(phase.startDay)}
        </Text>
        <Text
          variant="caption"
          color={tone}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="ml-auto">
          {formatWeekdayDate(phase.endDay)}
        </Text>
      </View>
    </View>
  );
}

function splitIntoDays({ startDay, endDay }: DayRange): DayRange[] {
  return range(startDay, endDay + 1).map((day) => ({ startDay: day, endDay: day }));
}

function splitAfterDay({ startDay, endDay }: DayRange, day: DayNumber): DayRange[] {
  return [
    { startDay, endDay: Math.min(endDay, day) },
    { startDay: Math.max(startDay, day + 1), endDay },
  ].filter((part) => getDayCount(part) > 0);
}
