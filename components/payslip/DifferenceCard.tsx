import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Text } from '~/components/ui';
import type { Cause } from '~/domain/payslip/causeCandidates';
import type { ExplainedComparison } from '~/hooks/payslip/usePayslipForm';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';

interface DifferenceCardProps {
  comparison: ExplainedComparison;
  onAdjust(): void;
}

/** One balance's difference from the payslip, its likely causes, and the offer to adjust it. */
export function DifferenceCard({ comparison, onAdjust }: DifferenceCardProps): ReactElement {
  const { formatAmount, formatChange } = useFormat();
  const { difference, causes, isExact } = comparison;
  const balance = getBalanceLabel(comparison.balance);
  const amount = formatChange(difference);
  const isPayrollLate =
    isExact && causes.every(({ days, code }) => days === null && code !== 'carriedOver');

  return (
    <Banner
      tone="warning"
      icon="alert-decagram"
      title={t(difference > 0 ? 'payslip.difference.higher' : 'payslip.difference.lower', {
        balance,
        amount: formatAmount(Math.abs(difference)),
      })}
      message={describeCertainty(comparison)}>
      {causes.length > 0 && (
        <View className="gap-2.5 rounded-xl bg-background p-3">
          {causes.map((cause, index) => (
            <CauseRow key={index} cause={cause} />
          ))}
        </View>
      )}
      <Text variant="caption" color="muted">
        {t(isPayrollLate ? 'payslip.difference.waitHint' : 'payslip.difference.adjustHint')}
      </Text>
      <Button
        variant="outlined"
        isCompact
        icon="plus-minus-variant"
        label={t('payslip.difference.adjust', { amount })}
        aria-label={t('payslip.difference.adjustLabel', { balance, amount })}
        className="bg-background"
        onPress={onAdjust}
      />
    </Banner>
  );
}

function describeCertainty({ causes, isExact }: ExplainedComparison): string {
  if (isExact) return t('payslip.difference.exact', { count: causes.length });
  return t(causes.length > 0 ? 'payslip.difference.possible' : 'payslip.difference.none');
}

function CauseRow({ cause }: { cause: Cause }): ReactElement {
  const { formatChange, formatDate } = useFormat();
  const description =
    cause.days === null
      ? t(`payslip.causes.${cause.code}`, { date: formatDate(cause.day) })
      : t(`payslip.causes.${cause.code}`, { count: cause.dayCount });
  return (
    <View accessible className="flex-row gap-3">
      <Text variant="row" className="flex-1 text-[14px] leading-[20px]">
        {description}
      </Text>
      <Text variant="label" isTabular className="text-[14px] leading-[20px]">
        {formatChange(cause.amount)}
      </Text>
    </View>
  );
}
