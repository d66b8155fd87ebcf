import type { ReactElement } from 'react';

import { AddActions } from './AddActions';
import { DayBalances } from './DayBalances';
import { DayEntries } from './DayEntries';

import { Banner, Sheet } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { Holiday } from '~/domain/calendar/holiday';
import type { DayNumber } from '~/domain/dates';
import { useDayDetails } from '~/hooks/calendar/useCalendarData';
import { useFormat } from '~/hooks/useFormat';
import type { SheetController } from '~/hooks/useSheet';
import { t } from '~/locales';

interface DaySheetProps {
  controller: SheetController;
  day: DayNumber;
  holidays: Holiday[];
}

/** A separate component, so that the details are computed only while the sheet is open. */
function DaySheetContent({ controller, day, holidays }: DaySheetProps): ReactElement {
  const details = useDayDetails(day, holidays);
  return (
    <>
      {details.isUnlogged && (
        <Banner
          tone="warning"
          icon={ENTRY_STYLES.unlogged.icon}
          message={t('calendar.day.unlogged')}
        />
      )}
      <DayEntries sheet={controller} details={details} />
      <DayBalances balances={details.balances} />
      <AddActions sheet={controller} startDay={day} />
    </>
  );
}

export function DaySheet({ onClose, ...props }: DaySheetProps & { onClose(): void }): ReactElement {
  const { formatLongDate } = useFormat();
  return (
    <Sheet controller={props.controller} title={formatLongDate(props.day)} onClose={onClose}>
      <DaySheetContent {...props} />
    </Sheet>
  );
}
