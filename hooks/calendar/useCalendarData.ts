import { useMemo } from 'react';

import { listAgendaItems, type AgendaItem } from '~/domain/calendar/agenda';
import { getDayDetails, type DayDetails } from '~/domain/calendar/dayDetails';
import type { Holiday } from '~/domain/calendar/holiday';
import { buildMonthGrid, type MonthGrid } from '~/domain/calendar/monthGrid';
import { getMonthRange, type MonthNumber } from '~/domain/calendar/months';
import { buildYearOverview, type YearOverview } from '~/domain/calendar/yearOverview';
import type { DayNumber } from '~/domain/dates';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';

export function useMonthGrid(month: MonthNumber, holidays: Holiday[]): MonthGrid {
  const ledger = useLedger();
  const { firstWeekday } = useFormat().locale;
  return useMemo(
    () => buildMonthGrid(ledger, holidays, month, firstWeekday),
    [ledger, holidays, month, firstWeekday]
  );
}

export function useMonthAgenda(month: MonthNumber, holidays: Holiday[]): AgendaItem[] {
  const ledger = useLedger();
  return useMemo(
    () => listAgendaItems(ledger, holidays, getMonthRange(month)),
    [ledger, holidays, month]
  );
}

export function useYearOverview(year: number): YearOverview {
  const ledger = useLedger();
  const { firstWeekday } = useFormat().locale;
  return useMemo(() => buildYearOverview(ledger, year, firstWeekday), [ledger, year, firstWeekday]);
}

export function useDayDetails(day: DayNumber, holidays: Holiday[]): DayDetails {
  const ledger = useLedger();
  return useMemo(() => getDayDetails(ledger, holidays, day), [ledger, holidays, day]);
}
