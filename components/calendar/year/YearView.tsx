import { useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MiniMonth } from './MiniMonth';

import { PageControls } from '~/components/calendar/PageControls';
import { ToolbarButton } from '~/components/calendar/ToolbarButton';
import { TotalTags } from '~/components/calendar/TotalTags';
import { Banner, Button } from '~/components/ui';
import {
  getMonthOfDay,
  getYearOfMonth,
  MAX_MONTH,
  MIN_MONTH,
  MONTHS_PER_YEAR,
  type MonthNumber,
} from '~/domain/calendar/months';
import { useYearOverview } from '~/hooks/calendar/useCalendarData';
import { usePageSwipe } from '~/hooks/calendar/usePageSwipe';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

interface YearViewProps {
  /** Any month of the year to show. */
  month: MonthNumber;
  onChangeMonth(month: MonthNumber): void;
  onOpenMonth(month: MonthNumber): void;
}

export function YearView({ month, onChangeMonth, onOpenMonth }: YearViewProps): ReactElement {
  const router = useRouter();
  const today = useToday();
  const year = getYearOfMonth(month);
  const { months, totals } = useYearOverview(year);
  const changeYear = useCallback(
    (nextYear: number) => onChangeMonth(month + (nextYear - year) * MONTHS_PER_YEAR),
    [month, year, onChangeMonth]
  );
  const swipe = usePageSwipe(year, changeYear);

  return (
    <View className="gap-3">
      <PageControls
        page={year}
        minPage={getYearOfMonth(MIN_MONTH)}
        maxPage={getYearOfMonth(MAX_MONTH)}
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        onChangePage={changeYear}>
        <ToolbarButton
          icon="calendar-today"
          label={t('calendar.today')}
          onPress={() => onOpenMonth(getMonthOfDay(today))}
        />
      </PageControls>
      {totals.length > 0 ? (
        <TotalTags totals={totals} hasEdges />
      ) : (
        <Banner tone="muted" message={t('calendar.emptyYear', { year })}>
          <Button
            isCompact
            label={t('calendar.add.rota')}
            onPress={() => router.push('/rota/plan')}
          />
        </Banner>
      )}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={swipe.animatedStyle}>
          <View className="-mx-3 flex-row flex-wrap">
            {months.map((overview, index) => (
              <MiniMonth
                key={index}
                overview={overview}
                onPress={() => onOpenMonth(overview.month)}
              />
            ))}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
