import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodSheet } from './PeriodSheet';
import { SummaryTable } from './SummaryTable';

import { PayslipStatus } from '~/components/payslip/PayslipStatus';
import { Card, Icon, IconButton, Text, Touchable } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import type { DayRange } from '~/domain/dates';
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

  function getClosingLabel(): string {
    if (!period) {
      return t('ledger.summary.today');
    }
    return period.endDay > today ? t('ledger.summary.plannedAtClose') : t('ledger.summary.atClose');
  }

  function renderArrow(
    icon: 'chevron-left' | 'chevron-right',
    label: string,
    target?: DayRange
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        variant="plain"
        label={label}
        disabled={!target}
        onPress={() => target && selectPeriod(target)}
      />
    );
  }

  return (
    <Card tone="accent" className="pb-2 pt-1">
      <View className="-mx-3 flex-row items-center">
        {period &&
          renderArrow(
            'chevron-left',
            t('ledger.period.previous'),
            periods[periods.indexOf(period) - 1]
          )}
        <Touchable
          aria-label={t('ledger.period.choose', { period: title })}
          onPress={sheet.open}
          className="flex-1 flex-row items-center">
          <Text
            variant="row"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className="shrink text-center font-semibold">
            {title}
          </Text>
          <Icon name="menu-down" size={20} color="muted" />
        </Touchable>
        {period &&
          renderArrow(
            'chevron-right',
            t('ledger.period.next'),
            periods[periods.indexOf(period) + 1]
          )}
      </View>
      <SummaryTable summaries={summaries} closingLabel={getClosingLabel()} />
      {period && <PayslipStatus closeDay={period.endDay} />}
      <PeriodSheet sheet={sheet} filter={filter} />
    </Card>
  );
}
