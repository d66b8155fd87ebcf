import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { describeSelectedRange, SelectionPrompt } from './SelectionPrompt';
import { WeekRow } from './WeekRow';
import { WeekdayHeader } from './WeekdayHeader';

import { PageControls } from '~/components/calendar/PageControls';
import { ToolbarButton } from '~/components/calendar/ToolbarButton';
import { TotalTags } from '~/components/calendar/TotalTags';
import { AddActions } from '~/components/calendar/sheets/AddActions';
import { Sheet } from '~/components/ui';
import type { Holiday } from '~/domain/calendar/holiday';
import { getMonthOfDay, MAX_MONTH, MIN_MONTH, type MonthNumber } from '~/domain/calendar/months';
import type { DayNumber } from '~/domain/dates';
import { useMonthGrid } from '~/hooks/calendar/useCalendarData';
import { useDaySelection } from '~/hooks/calendar/useDaySelection';
import { usePageSwipe } from '~/hooks/calendar/usePageSwipe';
import { useRangeDrag } from '~/hooks/calendar/useRangeDrag';
import { useAndroidBack } from '~/hooks/setup/useAndroidBack';
import { useFormat } from '~/hooks/useFormat';
import { useIsNarrow } from '~/hooks/useIsNarrow';
import { useSheet } from '~/hooks/useSheet';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

interface MonthViewProps {
  month: MonthNumber;
  holidays: Holiday[];
  onChangeMonth(month: MonthNumber): void;
  onPressDay(day: DayNumber): void;
}

/** Holds the selection, so that a drag renders nothing outside this component. */
export function MonthView({
  month,
  holidays,
  onChangeMonth,
  onPressDay,
}: MonthViewProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const grid = useMonthGrid(month, holidays);
  const rangeSheet = useSheet();
  const selection = useDaySelection({ onPressDay, onSelectRange: rangeSheet.open });
  const drag = useRangeDrag(grid, selection.dragHandlers);
  const swipe = usePageSwipe(month, onChangeMonth);
  const gesture = useMemo(
    () => Gesture.Race(drag.gesture, swipe.gesture),
    [drag.gesture, swipe.gesture]
  );
  const { range, expectedTap } = selection;
  useAndroidBack(useIsFocused() && expectedTap !== null, selection.clearSelection);

  return (
    <View className="gap-3">
      <PageControls
        page={month}
        minPage={MIN_MONTH}
        maxPage={MAX_MONTH}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onChangePage={onChangeMonth}>
        {range || expectedTap ? (
          <SelectionPrompt selection={selection} />
        ) : (
          <>
            <ToolbarButton
              icon="calendar-today"
              label={t('calendar.today')}
              onPress={() => onChangeMonth(getMonthOfDay(today))}
            />
            <ToolbarButton
              icon="arrow-expand-horizontal"
              label={t('calendar.selection.start')}
              onPress={selection.startTapSelection}
            />
          </>
        )}
      </PageControls>
      <View className={isNarrow ? '-mx-[18px]' : '-mx-2'}>
        <WeekdayHeader week={grid.weeks[0]!} />
        <GestureDetector gesture={gesture}>
          <Animated.View
            testID="month-grid"
            style={swipe.animatedStyle}
            onLayout={drag.handleLayout}>
            {grid.weeks.map((week, row) => (
              <WeekRow key={row} week={week} selectedRange={range} onPressDay={selection.tapDay} />
            ))}
          </Animated.View>
        </GestureDetector>
        <Sheet
          controller={rangeSheet}
          title={range ? describeSelectedRange(range, format) : ''}
          onClose={selection.clearSelection}>
          <AddActions sheet={rangeSheet} {...range} />
        </Sheet>
      </View>
      <TotalTags totals={grid.totals} />
    </View>
  );
}
