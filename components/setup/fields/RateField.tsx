import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { MeaningCard } from './MeaningCard';

import { NumberField } from '~/components/forms';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { DISPLAY_DECIMAL_COUNT, roundAmount, toAmount } from '~/domain/amounts';
import { accrualRateSchema } from '~/domain/input';
import type { PayRuleValues } from '~/domain/profile/payRuleInput';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { toAmountOptions } from '~/locales/setupText';

const EXAMPLE_TRIP_DAYS = 14;

/** The accrual rate, and what a trip of `onBoardDays` earns at it. */
export function RateField({
  onBoardDays = EXAMPLE_TRIP_DAYS,
}: {
  onBoardDays?: number;
}): ReactElement {
  const format = useFormat();
  const field = useField(useFormContext<PayRuleValues>().control, 'accrualRate');
  const rate = accrualRateSchema.safeParse(field.value).data;
  const earnedAmount =
    rate === undefined ? null : roundAmount(toAmount(rate) * onBoardDays, DISPLAY_DECIMAL_COUNT);

  return (
    <>
      <NumberField label={t('setup.rate.label')} selectTextOnFocus {...field} />
      {earnedAmount === null ? (
        <MeaningCard {...ENTRY_STYLES.onBoard} caption={t('setup.rate.invalid')} />
      ) : (
        <MeaningCard
          {...ENTRY_STYLES.onBoard}
          caption={t('setup.rate.onBoard', { count: onBoardDays })}
          result={t('setup.rate.earned', toAmountOptions(earnedAmount, format))}
        />
      )}
    </>
  );
}
