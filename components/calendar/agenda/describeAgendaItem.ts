import { ENTRY_STYLES, type EntryStyle } from '~/constants/entryStyles';
import { toAmount } from '~/domain/amounts';
import type { AgendaItem, ItemBalance } from '~/domain/calendar/agenda';
import { getDayKind } from '~/domain/calendar/bands';
import { isOutboundDay, type DaySegment } from '~/domain/ledger';
import { t } from '~/locales';
import { formatZonedTime } from '~/locales/timeZoneText';
import type { Formatter } from '~/services/locale/formatter';

export interface ItemDescription extends EntryStyle {
  label: string;
  /** The parts of the caption, without the item's date. */
  details: string[];
}

export function joinDetails(details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getSegmentLabel(segment: DaySegment): string {
  const kind = getDayKind(segment);
  if (kind !== 'travel') {
    return t(`common.entryKinds.${kind}`);
  }
  const isOutbound = isOutboundDay(segment.entry, segment.startDay);
  return isOutbound ? t('calendar.agenda.travelOut') : t('calendar.agenda.travelHome');
}

function describeBalance(balance: ItemBalance | null, format: Formatter): string[] {
  return balance
    ? [
        t(`calendar.agenda.balanceAfter.${balance.kind}`, {
          amount: format.formatAmount(balance.amount),
        }),
      ]
    : [];
}

export function describeAgendaItem(
  item: AgendaItem,
  format: Formatter,
  timeZone: string
): ItemDescription {
  switch (item.type) {
    case 'segment':
      return {
        ...ENTRY_STYLES[getDayKind(item.segment)],
        label: getSegmentLabel(item.segment),
        details: describeBalance(item.balance, format),
      };
    case 'close':
      return {
        ...ENTRY_STYLES.periodClose,
        label: t('calendar.agenda.close'),
        details: describeBalance(item.balance, format),
      };
    case 'cashOut': {
      const amount = format.formatChange(-toAmount(item.record.days));
      return {
        ...ENTRY_STYLES.cashOut,
        label: t('calendar.agenda.cashOut'),
        details: [t('calendar.agenda.change.daysOff', { amount })],
      };
    }
    case 'adjustment': {
      const { reason, balance } = item.record;
      const amount = format.formatChange(toAmount(item.record.amount));
      return {
        ...ENTRY_STYLES.adjustment,
        label: reason,
        details: [t(`calendar.agenda.change.${balance}`, { amount })],
      };
    }
    case 'event': {
      const { title, time } = item.record;
      return {
        ...ENTRY_STYLES.event,
        label: title,
        details: [time === null ? t('events.allDay') : formatZonedTime(time, timeZone, format)],
      };
    }
    case 'holiday': {
      const { name, localName } = item.holiday;
      return {
        ...ENTRY_STYLES.holiday,
        label: name,
        details: [localName === name ? t('calendar.agenda.holiday') : localName],
      };
    }
  }
}
