import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordRow } from './RecordRow';

import {
  describeAgendaItem,
  getSegmentLabel,
  joinDetails,
} from '~/components/calendar/agenda/describeAgendaItem';
import { ListGroup, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { AgendaItem } from '~/domain/calendar/agenda';
import { getDayKind } from '~/domain/calendar/bands';
import type { DayDetails } from '~/domain/calendar/dayDetails';
import { toIsoDate } from '~/domain/dates';
import type { DaySegment, RangeEntry } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import type { SheetController } from '~/hooks/useSheet';
import { useTimeZone } from '~/hooks/useTimeZone';
import { t } from '~/locales';
import { getEntryLabel } from '~/locales/entryText';

export function DayEntries({
  sheet,
  details,
}: {
  sheet: SheetController;
  details: DayDetails;
}): ReactElement | null {
  const router = useRouter();
  const format = useFormat();
  const timeZone = useTimeZone();
  const { segment, overriddenEntries, items } = details;

  function renderSegment(daySegment: DaySegment): ReactElement {
    const { entry } = daySegment;
    const dayType = entry.recordType === 'trip' ? [getSegmentLabel(daySegment)] : [];
    return (
      <RecordRow
        {...ENTRY_STYLES[getDayKind(daySegment)]}
        sheet={sheet}
        recordType={entry.recordType}
        record={entry.record}
        label={getEntryLabel(entry)}
        details={[...dayType, format.formatDayRange(entry)]}
      />
    );
  }

  function renderOverriddenEntry(entry: RangeEntry): ReactElement {
    return (
      <RecordRow
        key={entry.record.id}
        icon="alert"
        tone="warning"
        sheet={sheet}
        recordType={entry.recordType}
        record={entry.record}
        label={getEntryLabel(entry)}
        details={[format.formatDayRange(entry), t('calendar.day.overridden')]}
      />
    );
  }

  function renderItem(item: AgendaItem, index: number): ReactElement {
    const { details: itemDetails, ...description } = describeAgendaItem(item, format, timeZone);
    if ('record' in item) {
      const dates = item.startDay < item.endDay ? [format.formatDayRange(item)] : [];
      return (
        <RecordRow
          key={index}
          {...description}
          sheet={sheet}
          recordType={item.type}
          record={item.record}
          details={[...dates, ...itemDetails]}
        />
      );
    }
    const openPayslip = (): void =>
      sheet.close(() => router.push(`/payslips/${toIsoDate(item.startDay)}`));
    const hasPayslip = item.type === 'close' && item.balance !== null;
    return (
      <ListRow
        key={index}
        {...description}
        caption={joinDetails(itemDetails)}
        onPress={hasPayslip ? openPayslip : undefined}
      />
    );
  }

  if (!segment && items.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {segment && renderSegment(segment)}
      {segment?.entry.recordType === 'trip' && (
        <ListRow
          icon="swap-horizontal"
          label={t('editors.trip.move')}
          caption={t('editors.trip.moveCaption')}
          onPress={() => sheet.close(() => router.push(`/trips/${segment.entry.record.id}/move`))}
        />
      )}
      {overriddenEntries.map(renderOverriddenEntry)}
      {items.map(renderItem)}
    </ListGroup>
  );
}
