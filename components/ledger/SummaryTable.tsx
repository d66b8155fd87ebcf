import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, Text } from '~/components/ui';
import { BALANCE_STYLES } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { isDisplayedNegative } from '~/domain/amounts';
import type { BalanceSummary } from '~/hooks/ledger/usePeriodSummaries';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';

type AmountField = Exclude<keyof BalanceSummary, 'balance' | 'includesOpening'>;

const COLUMN_CLASS = 'min-w-[76px]';
const LINE_TEXT_CLASSES = 'text-[14px] leading-[20px]';

interface SummaryTableProps {
  /** One column for each summary. */
  summaries: BalanceSummary[];
  closingLabel: string;
}

export function SummaryTable({ summaries, closingLabel }: SummaryTableProps): ReactElement {
  const { balance, includesOpening } = summaries[0]!;
  const firstLabel = t(
    includesOpening ? 'ledger.summary.opening' : 'ledger.summary.broughtForward'
  );
  const earnedLabel = t(
    balance === 'vacation' ? 'ledger.summary.credited' : 'ledger.summary.earned'
  );
  const occasionalFields = (['cashedOut', 'adjusted'] as const).filter((field) =>
    summaries.some((summary) => summary[field] !== 0)
  );

  return (
    <View className="gap-1 pb-1">
      {summaries.length > 1 && <ColumnHeadings summaries={summaries} />}
      <SummaryLine summaries={summaries} field="broughtForward" label={firstLabel} />
      <SummaryLine summaries={summaries} field="earned" label={earnedLabel} />
      <SummaryLine summaries={summaries} field="used" label={t('ledger.summary.used')} />
      {occasionalFields.map((field) => (
        <SummaryLine
          key={field}
          summaries={summaries}
          field={field}
          label={t(`ledger.summary.${field}`)}
        />
      ))}
      <View className="my-1 border-t border-text/10" />
      <SummaryLine summaries={summaries} field="closingBalance" label={closingLabel} />
    </View>
  );
}

interface SummaryLineProps {
  summaries: BalanceSummary[];
  field: AmountField;
  label: string;
}

function SummaryLine({ summaries, field, label }: SummaryLineProps): ReactElement {
  const { formatAmount, formatChange } = useFormat();
  const isTotal = field === 'closingBalance';
  const hasColumns = summaries.length > 1;
  const formatValue = isTotal || field === 'broughtForward' ? formatAmount : formatChange;
  const spokenValues = summaries.map(({ balance, [field]: amount }) =>
    hasColumns ? `${getBalanceLabel(balance)} ${formatValue(amount)}` : formatValue(amount)
  );
  const totalClasses = hasColumns ? 'font-bold text-[18px] leading-[26px] tracking-normal' : '';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValues.join(', ')}`}
      className="flex-row flex-wrap items-center">
      <Text
        color={isTotal ? 'text' : 'muted'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className={twMerge('min-w-20 flex-1', isTotal ? 'font-semibold' : LINE_TEXT_CLASSES)}>
        {label}
      </Text>
      <View className="ml-auto flex-row gap-2">
        {summaries.map(({ balance, [field]: amount }) => (
          <Text
            key={balance}
            variant={isTotal ? 'figure' : 'label'}
            color={isTotal && isDisplayedNegative(amount) ? 'negative' : 'text'}
            isTabular={!isTotal}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className={twMerge(
              COLUMN_CLASS,
              'text-right',
              isTotal ? totalClasses : LINE_TEXT_CLASSES
            )}>
            {formatValue(amount)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Hidden from screen readers, because each line names its balances. */
function ColumnHeadings({ summaries }: { summaries: BalanceSummary[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-end gap-2">
      {summaries.map(({ balance }) => (
        <View
          key={balance}
          className={twMerge(COLUMN_CLASS, 'flex-row items-center justify-end gap-1')}>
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
            {getBalanceLabel(balance)}
          </Text>
        </View>
      ))}
    </View>
  );
}
