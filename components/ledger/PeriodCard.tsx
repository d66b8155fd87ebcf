import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodSheet } from './PeriodSheet';
import { SummaryTable } from './SummaryTable';

import { PageControls } from '~/components/calendar/PageControls';
import { PayslipStatus } from '~/components/payslip/PayslipStatus';
import { Card, Icon, Text, Touchable } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import type { DayNumber, DayRange } from '~/domain/dates';
import type { LedgerFilterState } from '~/hooks/ledger/useLedgerFilter';
import { usePeriodSummaries } from '~/hooks/ledger/usePeriodSummaries';
import { useFormat } from '~/hooks/useFormat';
import { useSheet } from '~/hooks/useSheet';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

/** The period filter and the selected period's summary. */
export function PeriodCard({ filter }: { filter: LedgerFilterState }): ReactElement {
  const { period, periods, selectPeriod } = filter;
  const today = useToday();
  const sheet = useSheet();
  const { formatDayRange } = useFormat();
  const summaries = usePeriodSummaries(filter);
  const title = period ? formatDayRange(period) : t('ledger.period.all');

  const sheetButton = (
    <Touchable
      aria-label={t('ledger.period.choose', { period: title })}
      onPress={sheet.open}
      className="shrink grow flex-row items-center">
      <Text
        variant="row"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="shrink text-center font-semibold">
        {title}
      </Text>
      <Icon name="menu-down" size={20} color="muted" />
    </Touchable>
  );

  return (
    <Card tone="accent" className="pb-2 pt-1">
      {period ? (
        <View className="py-2">
          <PageControls
            page={periods.indexOf(period)}
            minPage={0}
            maxPage={periods.length - 1}
            previousLabel={t('ledger.period.previous')}
            nextLabel={t('ledger.period.next')}
            onChangePage={(index) => selectPeriod(periods[index]!)}>
            {sheetButton}
          </PageControls>
        </View>
      ) : (
        sheetButton
      )}
      <SummaryTable summaries={summaries} closingLabel={getClosingLabel(period, today)} />
      {period && <PayslipStatus closeDay={period.endDay} />}
      <PeriodSheet sheet={sheet} filter={filter} />
    </Card>
  );
}

function getClosingLabel(period: DayRange | null, today: DayNumber): string {
  if (!period) {
    return t('ledger.summary.today');
  }
  return period.endDay > today ? t('ledger.summary.plannedAtClose') : t('ledger.summary.atClose');
}
