import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AddActions } from './sheets/AddActions';

import { IconButton, Sheet, Text } from '~/components/ui';
import { getMonthRange, getYearOfMonth, type MonthNumber } from '~/domain/calendar/months';
import { isDayInRange } from '~/domain/dates';
import { useFormat } from '~/hooks/useFormat';
import { useSheet } from '~/hooks/useSheet';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

/** The window width that fits "September 2027" and both buttons at the normal text size. */
const MIN_WIDTH_FOR_FULL_NAME = 370;

interface CalendarHeaderProps {
  month: MonthNumber;
  isYearView: boolean;
  onToggleView(): void;
}

export function CalendarHeader({
  month,
  isYearView,
  onToggleView,
}: CalendarHeaderProps): ReactElement {
  const { formatMonth, formatShortMonth } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const addSheet = useSheet();
  const monthRange = getMonthRange(month);
  const formatName = width / fontScale >= MIN_WIDTH_FOR_FULL_NAME ? formatMonth : formatShortMonth;

  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" aria-live="polite" variant="title" className="flex-1">
        {isYearView ? (
          getYearOfMonth(month)
        ) : (
          <>
            {formatName(monthRange.startDay)}{' '}
            <Text variant="title" color="muted" className="font-medium">
              {getYearOfMonth(month)}
            </Text>
          </>
        )}
      </Text>
      <IconButton
        icon={isYearView ? 'calendar-month-outline' : 'view-grid-outline'}
        label={isYearView ? t('calendar.showMonth') : t('calendar.showYear')}
        onPress={onToggleView}
      />
      <IconButton
        icon="plus"
        variant="filled"
        label={t('calendar.add.title')}
        onPress={addSheet.open}
      />
      <Sheet controller={addSheet} title={t('calendar.add.title')}>
        <AddActions
          sheet={addSheet}
          startDay={isDayInRange(today, monthRange) ? undefined : monthRange.startDay}
          offersRota
        />
      </Sheet>
    </View>
  );
}
