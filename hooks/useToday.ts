import { TodayContext } from '~/contexts/TodayContext';
import { useRequiredContext } from '~/contexts/useRequiredContext';
import type { DayNumber } from '~/domain/dates';

/** Returns today in the profile's time zone. */
export function useToday(): DayNumber {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
