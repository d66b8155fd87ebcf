import { useState } from 'react';

import { getMonthOfDay, type MonthNumber } from '~/domain/calendar/months';
import type { DayNumber } from '~/domain/dates';

/** The calendar's month. It resets to the month of `today` whenever that month changes. */
export function useShownMonth(today: DayNumber): [MonthNumber, (month: MonthNumber) => void] {
  const currentMonth = getMonthOfDay(today);
  const [month, setMonth] = useState(currentMonth);
  const [previousCurrentMonth, setPreviousCurrentMonth] = useState(currentMonth);
  if (currentMonth !== previousCurrentMonth) {
    setPreviousCurrentMonth(currentMonth);
    setMonth(currentMonth);
  }
  return [month, setMonth];
}
