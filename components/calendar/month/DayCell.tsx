import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { describeGridDay } from './describeGridDay';

import { Icon, Text, Touchable } from '~/components/ui';
import { ENTRY_STYLES, type EntryStyle } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE, type TextColor } from '~/constants/theme';
import type { GridDay } from '~/domain/calendar/monthGrid';
import { getDateParts, type DayNumber } from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import { useFormat } from '~/hooks/useFormat';

interface DayCellProps {
  gridDay: GridDay;
  isSelected: boolean;
  onPress(day: DayNumber): void;
}

function getNumberColor({ kind, isInMonth, isToday }: GridDay, isSelected: boolean): TextColor {
  if (isToday) {
    return isSelected ? 'accent' : 'on-accent';
  }
  if (isSelected) {
    return 'on-accent';
  }
  if (!isInMonth) {
    return 'muted';
  }
  return kind ? ENTRY_STYLES[kind].tone : 'text';
}

function listMarks({ kind, isBandStart, holidayNames, isClose }: GridDay): EntryStyle[] {
  return [
    ...(kind && isBandStart ? [ENTRY_STYLES[kind]] : []),
    ...(holidayNames.length > 0 ? [ENTRY_STYLES.holiday] : []),
    ...(isClose ? [ENTRY_STYLES.periodClose] : []),
  ];
}

/** A day's number and marks. Its week draws the band and the selection behind it. */
export const DayCell = memo(function DayCell({
  gridDay,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const { formatLongDate } = useFormat();
  const { day, isInMonth, isToday, eventCount } = gridDay;
  const marks = listMarks(gridDay);

  return (
    <Touchable
      aria-label={describeGridDay(gridDay, formatLongDate(day), isSelected)}
      disabled={day < MIN_DAY || day > MAX_DAY}
      onPress={() => onPress(day)}
      className={twMerge(
        'flex-1 items-center',
        isInMonth || isSelected ? 'bg-transparent' : 'bg-background/60'
      )}>
      <View
        className={twMerge(
          'h-7 min-w-7 justify-center rounded-full bg-transparent',
          isToday && (isSelected ? 'bg-on-accent' : 'bg-accent')
        )}>
        <Text
          variant="row"
          color={getNumberColor(gridDay, isSelected)}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className={twMerge('text-center', isInMonth ? 'font-semibold' : 'font-normal')}>
          {getDateParts(day).dayOfMonth}
        </Text>
      </View>
      <View className="h-4 flex-row items-center gap-px">
        {marks.map(({ icon, tone }) => (
          <Icon
            key={icon}
            name={icon}
            size={marks.length > 2 ? 10 : 14}
            color={isSelected ? 'on-accent' : tone}
          />
        ))}
        {eventCount > 0 && (
          <View
            className={twMerge(
              'mx-px h-1.5 w-1.5 rounded-full',
              isSelected ? 'bg-on-accent' : 'bg-text'
            )}
          />
        )}
      </View>
    </Touchable>
  );
});
