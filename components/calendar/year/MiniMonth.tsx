import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BandShape, getColumnStyle } from '~/components/calendar/BandShape';
import { describeTotal } from '~/components/calendar/TotalTags';
import { Icon, Text, Touchable } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { DAYS_PER_WEEK } from '~/domain/calendar/months';
import type { MonthOverview } from '~/domain/calendar/yearOverview';
import { isDayInRange } from '~/domain/dates';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';

/** Equals the line height of the column text. */
const ROW_HEIGHT = 16;

function getRowStyle(row: number): { top: number; height: number; borderRadius: number } {
  return { top: row * ROW_HEIGHT + 1, height: ROW_HEIGHT - 2, borderRadius: 4 };
}

/** One text per column, with a line per week, takes 7 views where one per day would take 31. */
function getColumnText({ weeks, monthRange }: MonthOverview, column: number): string {
  return weeks
    .map((week) => week.startDay + column)
    .map((day) => (isDayInRange(day, monthRange) ? day - monthRange.startDay + 1 : ' '))
    .join('\n');
}

interface MiniMonthProps {
  overview: MonthOverview;
  /** Without it the month is a picture. */
  onPress?(): void;
}

/** Compared by value, because each rota preview builds new overviews of mostly the same months. */
export const MiniMonth = memo(function MiniMonth({
  overview,
  onPress,
}: MiniMonthProps): ReactElement {
  const { formatMonthYear, formatShortMonth } = useFormat();
  const today = useToday();
  const { monthRange, weeks, totals } = overview;
  const isCurrent = isDayInRange(today, monthRange);
  const todayRow = isCurrent ? weeks.findIndex((week) => isDayInRange(today, week)) : -1;
  const todayWeek = weeks[todayRow];
  const onBoardTotal = totals.find((total) => total.kind === 'onBoard');

  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={[formatMonthYear(monthRange.startDay), ...totals.map(describeTotal)].join(', ')}
      onPress={onPress}
      className="w-1/3 justify-start px-1.5 pb-3">
      <View className="mb-0.5 flex-row items-center gap-0.5">
        <Text
          variant="label"
          color={isCurrent ? 'accent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="flex-1 font-bold">
          {formatShortMonth(monthRange.startDay)}
        </Text>
        {onBoardTotal && (
          <>
            <Icon name={ENTRY_STYLES.onBoard.icon} size={12} color="onboard" />
            <Text
              variant="caption"
              color="onboard"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              className="font-semibold">
              {onBoardTotal.dayCount}
            </Text>
          </>
        )}
      </View>
      <View className="flex-row">
        {weeks.flatMap((week, row) =>
          week.bands.map((band) => (
            <BandShape
              key={`${band.kind}:${band.startDay}`}
              band={band}
              week={week}
              style={getRowStyle(row)}
              hasEdge
            />
          ))
        )}
        {todayWeek && (
          <View
            className="border-[1.5px] border-accent"
            style={[
              getColumnStyle({ startDay: today, endDay: today }, todayWeek),
              getRowStyle(todayRow),
            ]}
          />
        )}
        {range(DAYS_PER_WEEK).map((column) => (
          <Text
            key={column}
            maxFontSizeMultiplier={1}
            className="flex-1 text-center text-[8.5px] leading-[16px]">
            {getColumnText(overview, column)}
          </Text>
        ))}
      </View>
    </Container>
  );
}, isEqual);
