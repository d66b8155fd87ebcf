import type { GridDay } from '~/domain/calendar/monthGrid';
import { t } from '~/locales';

/** Returns a day's accessible name, such as "Wednesday 10 March, on board, 1 event". */
export function describeGridDay(gridDay: GridDay, dateText: string, isSelected: boolean): string {
  const { kind, holidayNames, eventCount, isClose, isToday } = gridDay;
  return [
    dateText,
    kind && t(`calendar.kinds.${kind}`),
    ...holidayNames,
    eventCount > 0 && t('calendar.dayLabel.events', { count: eventCount }),
    isClose && t('calendar.dayLabel.close'),
    isToday && t('calendar.dayLabel.today'),
    isSelected && t('calendar.dayLabel.selected'),
  ]
    .filter(Boolean)
    .join(', ');
}
