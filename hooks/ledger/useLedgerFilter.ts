import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo } from 'react';

import { isDayInRange, toDayNumber, toIsoDate, type DayRange } from '~/domain/dates';
import { listPeriods, type LedgerFilter } from '~/domain/ledger';
import { useLedger } from '~/hooks/useLedger';

/** `period` is `all` or any ISO date in the period. Other values select the current period. */
type FilterParams = { balance?: string; period?: string };

const ALL_PERIODS = 'all';

export interface LedgerFilterState extends LedgerFilter {
  /** Every period that can be selected, oldest first. */
  periods: DayRange[];
  selectBalance(balance: LedgerFilter['balance']): void;
  selectPeriod(period: DayRange | null): void;
}

/** Keeps the filter in the route's parameters, so that other screens can link to a view. */
export function useLedgerFilter(): LedgerFilterState {
  const ledger = useLedger();
  const params = useLocalSearchParams<FilterParams>();
  const navigation = useNavigation<{ setParams(params: FilterParams): void }>();
  const periods = useMemo(() => listPeriods(ledger), [ledger]);

  const findPeriod = (day: number): DayRange | undefined =>
    periods.find((period) => isDayInRange(day, period));
  const period = findPeriod(toDayNumber(params.period ?? '')) ?? findPeriod(ledger.today)!;

  return {
    balance:
      params.balance === 'vacation' || params.balance === 'both' ? params.balance : 'daysOff',
    period: params.period === ALL_PERIODS ? null : period,
    periods,
    selectBalance: (balance) => navigation.setParams({ balance }),
    selectPeriod: (selectedPeriod) =>
      navigation.setParams({
        period: selectedPeriod ? toIsoDate(selectedPeriod.endDay) : ALL_PERIODS,
      }),
  };
}
