import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { BALANCE_STYLES } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { isDisplayedNegative } from '~/domain/amounts';
import type { BalanceSummary } from '~/hooks/ledger/usePeriodSummaries';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

const COLUMN_CLASSES = 'min-w-[76px] text-right';

interface SummaryTableProps {
  /** One column for each summary. */
  summaries: BalanceSummary[];
  closingLabel: string;
}

export function SummaryTable({ summaries, closingLabel }: SummaryTableProps): ReactElement {
  const { formatAmount, formatChange } = useFormat();
  const hasColumns = summaries.length > 1;
  const { balance, includesOpening } = summaries[0]!;

  const lines = [
    {
      field: 'broughtForward',
      labelKey: includesOpening ? 'opening' : 'broughtForward',
      isOptional: false,
    },
    {
      field: 'earned',
      labelKey: balance === 'vacation' ? 'credited' : 'earned',
      isOptional: false,
    },
    { field: 'used', labelKey: 'used', isOptional: false },
    { field: 'cashedOut', labelKey: 'cashedOut', isOptional: true },
    { field: 'adjusted', labelKey: 'adjusted', isOptional: true },
  ] as const;

  function describeLine(label: string, values: string[]): string {
    const namedValues = summaries.map(
      (summary, index) => `${t(`common.${summary.balance}`)} ${values[index]}`
    );
    return `${label}: ${(hasColumns ? namedValues : values).join(', ')}`;
  }

  const closingValues = summaries.map((summary) => formatAmount(summary.closingBalance));

  return (
    <View className="gap-1 pb-1">
      {hasColumns && <ColumnHeadings summaries={summaries} />}
      {lines
        .filter(
          ({ field, isOptional }) =>
            !isOptional || summaries.some((summary) => summary[field] !== 0)
        )
        .map(({ field, labelKey }) => {
          const label = t(`ledger.summary.${labelKey}`);
          const formatValue = field === 'broughtForward' ? formatAmount : formatChange;
          const values = summaries.map((summary) => formatValue(summary[field]));
          return (
            <Line
              key={field}
              accessibleName={describeLine(label, values)}
              label={
                <Text color="muted" className="shrink text-[14px] leading-[20px]">
                  {label}
                </Text>
              }>
              {values.map((value, index) => (
                <Text
                  key={index}
                  variant="label"
                  isTabular
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  className={`${COLUMN_CLASSES} text-[14px] leading-[20px]`}>
                  {value}
                </Text>
              ))}
            </Line>
          );
        })}
      <View className="my-1 border-t border-text/10" />
      <Line
        accessibleName={describeLine(closingLabel, closingValues)}
        label={
          <Text variant="row" className="shrink font-semibold">
            {closingLabel}
          </Text>
        }>
        {summaries.map((summary, index) => (
          <Text
            key={summary.balance}
            variant={hasColumns ? 'heading' : 'figure'}
            color={isDisplayedNegative(summary.closingBalance) ? 'negative' : 'text'}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className={`${COLUMN_CLASSES} font-bold`}>
            {closingValues[index]}
          </Text>
        ))}
      </Line>
    </View>
  );
}

function Line({
  accessibleName,
  label,
  children,
}: PropsWithChildren<{ accessibleName: string; label: ReactElement }>): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      className="flex-row flex-wrap items-center">
      {label}
      <View className="ml-auto flex-row gap-2">{children}</View>
    </View>
  );
}

/** Hidden from screen readers, because each line names its balances. */
function ColumnHeadings({ summaries }: { summaries: BalanceSummary[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-end gap-2">
      {summaries.map(({ balance }) => (
        <View key={balance} className="min-w-[76px] flex-row items-center justify-end gap-1">
          <Icon
            name={BALANCE_STYLES[balance].icon}
            size={13}
            color={BALANCE_STYLES[balance].tone}
          />
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className="font-semibold">
            {t(`common.${balance}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
