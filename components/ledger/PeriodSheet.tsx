import { useState, type ReactElement } from 'react';

import { PageControls } from '~/components/calendar/PageControls';
import { ChoiceList, Sheet, Text } from '~/components/ui';
import { getDateParts, isDayInRange, type DayRange } from '~/domain/dates';
import type { LedgerFilterState } from '~/hooks/ledger/useLedgerFilter';
import { useFormat } from '~/hooks/useFormat';
import type { SheetController } from '~/hooks/useSheet';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

interface PeriodSheetProps {
  sheet: SheetController;
  filter: LedgerFilterState;
}

export function PeriodSheet({ sheet, filter }: PeriodSheetProps): ReactElement {
  function selectPeriod(period: DayRange | null): void {
    filter.selectPeriod(period);
    sheet.close();
  }

  return (
    <Sheet controller={sheet} title={t('ledger.period.title')}>
      <ChoiceList
        label={t('ledger.period.all')}
        choices={[{ value: null, label: t('ledger.period.all') }]}
        value={filter.period}
        onChange={selectPeriod}
      />
      <PeriodsByYear periods={filter.periods} period={filter.period} onSelect={selectPeriod} />
    </Sheet>
  );
}

interface PeriodsByYearProps extends Pick<LedgerFilterState, 'periods' | 'period'> {
  onSelect(period: DayRange): void;
}

/** Lists one year at a time. It mounts when the sheet opens, on the selected period's year. */
function PeriodsByYear({ periods, period, onSelect }: PeriodsByYearProps): ReactElement {
  const today = useToday();
  const { formatDayRange } = useFormat();
  const currentPeriod = periods.find((candidate) => isDayInRange(today, candidate))!;
  const [year, setYear] = useState(getCloseYear(period ?? currentPeriod));

  const choices = periods
    .filter((candidate) => getCloseYear(candidate) === year)
    .map((value) => ({
      value,
      label: formatDayRange(value),
      caption: value === currentPeriod ? t('ledger.period.current') : undefined,
    }));

  return (
    <>
      <PageControls
        page={year}
        minPage={getCloseYear(periods[0]!)}
        maxPage={getCloseYear(periods[periods.length - 1]!)}
        previousLabel={t('ledger.period.previousYear')}
        nextLabel={t('ledger.period.nextYear')}
        onChangePage={setYear}>
        <Text variant="strong" aria-live="polite">
          {year}
        </Text>
      </PageControls>
      <ChoiceList
        label={t('ledger.period.yearList', { year })}
        choices={choices}
        value={period ?? undefined}
        onChange={onSelect}
      />
    </>
  );
}

function getCloseYear(period: DayRange): number {
  return getDateParts(period.endDay).year;
}
