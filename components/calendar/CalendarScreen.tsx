import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';

import { CalendarHeader } from './CalendarHeader';
import { FirstUseCard } from './FirstUseCard';
import { HolidayNotice } from './HolidayNotice';
import { MonthAgenda } from './agenda/MonthAgenda';
import { MonthView } from './month/MonthView';
import { DaySheet } from './sheets/DaySheet';
import { YearView } from './year/YearView';

import { TabScreen } from '~/components/ui';
import {
  clampMonth,
  getMonthOfDay,
  getYearOfMonth,
  type MonthNumber,
} from '~/domain/calendar/months';
import type { DayNumber } from '~/domain/dates';
import { useHolidays } from '~/hooks/calendar/useHolidays';
import { useLinkedDay } from '~/hooks/calendar/useLinkedDay';
import { useShownMonth } from '~/hooks/calendar/useShownMonth';
import { useAndroidBack } from '~/hooks/setup/useAndroidBack';
import { useLedger } from '~/hooks/useLedger';
import { useSheet } from '~/hooks/useSheet';

export function CalendarScreen(): ReactElement {
  const { today, entries } = useLedger();
  const [month, setMonth] = useShownMonth(today);
  const [isYearView, setIsYearView] = useState(false);
  const [sheetDay, setSheetDay] = useState(today);
  const daySheet = useSheet();
  const year = getYearOfMonth(month);
  const { holidays, issue } = useHolidays(year);

  // The grid responds to a swipe first, and the agenda below it follows.
  const agendaMonth = useDeferredValue(month);
  useAndroidBack(useIsFocused() && isYearView, () => setIsYearView(false));

  const changeMonth = useCallback(
    (nextMonth: MonthNumber) => setMonth(clampMonth(nextMonth)),
    [setMonth]
  );

  const openDay = useCallback(
    (day: DayNumber) => {
      setSheetDay(day);
      daySheet.open();
    },
    [daySheet]
  );

  function openMonth(nextMonth: MonthNumber): void {
    setMonth(nextMonth);
    setIsYearView(false);
  }

  const clearLink = useLinkedDay((day) => {
    openMonth(getMonthOfDay(day));
    openDay(day);
  });

  return (
    <>
      {/* The key resets the scroll position when the view changes. */}
      <TabScreen key={isYearView ? 'year' : 'month'}>
        <CalendarHeader
          month={month}
          isYearView={isYearView}
          onToggleView={() => setIsYearView(!isYearView)}
        />
        {isYearView ? (
          <YearView month={month} onChangeMonth={changeMonth} onOpenMonth={openMonth} />
        ) : (
          <>
            <MonthView
              month={month}
              holidays={holidays}
              onChangeMonth={changeMonth}
              onPressDay={openDay}
            />
            {entries.length === 0 && <FirstUseCard />}
            {issue && <HolidayNotice issue={issue} year={year} />}
            <MonthAgenda month={agendaMonth} holidays={holidays} onOpenDay={openDay} />
          </>
        )}
      </TabScreen>
      <DaySheet controller={daySheet} day={sheetDay} holidays={holidays} onClose={clearLink} />
    </>
  );
}
