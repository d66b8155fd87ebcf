import partition from 'lodash/partition';
import { memo, type ReactElement } from 'react';

import { describeAgendaItem, joinDetails } from './describeAgendaItem';

import { ListGroup, ListRow, Text } from '~/components/ui';
import type { AgendaItem } from '~/domain/calendar/agenda';
import type { Holiday } from '~/domain/calendar/holiday';
import { getMonthOfDay, getMonthRange, type MonthNumber } from '~/domain/calendar/months';
import { isDayInRange, type DayNumber } from '~/domain/dates';
import { useMonthAgenda } from '~/hooks/calendar/useCalendarData';
import { useFormat } from '~/hooks/useFormat';
import { useTimeZone } from '~/hooks/useTimeZone';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

interface MonthAgendaProps {
  month: MonthNumber;
  holidays: Holiday[];
  onOpenDay(day: DayNumber): void;
}

/** Lists the month's items. In the current month, those that have ended come last. */
export const MonthAgenda = memo(function MonthAgenda({
  month,
  holidays,
  onOpenDay,
}: MonthAgendaProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const timeZone = useTimeZone();
  const isCurrentMonth = month === getMonthOfDay(today);
  const [earlierItems, items] = partition(
    useMonthAgenda(month, holidays),
    (item) => isCurrentMonth && item.endDay < today
  );

  function renderRow(item: AgendaItem, index: number): ReactElement {
    const { details, ...description } = describeAgendaItem(item, format, timeZone);
    const dates =
      item.startDay === item.endDay
        ? format.formatWeekdayDate(item.startDay)
        : format.formatDayRange(item);
    const day =
      isCurrentMonth && isDayInRange(today, item)
        ? today
        : Math.max(item.startDay, getMonthRange(month).startDay);
    return (
      <ListRow
        key={index}
        {...description}
        caption={joinDetails([dates, ...details])}
        maxLineCount={2}
        onPress={() => onOpenDay(day)}
      />
    );
  }

  return (
    <>
      {items.length > 0 && <ListGroup>{items.map(renderRow)}</ListGroup>}
      {earlierItems.length > 0 && (
        <ListGroup title={t('calendar.agenda.earlier')}>{earlierItems.map(renderRow)}</ListGroup>
      )}
      <Text variant="caption" color="muted" className="text-center">
        {t('calendar.dragHint')}
      </Text>
    </>
  );
});
