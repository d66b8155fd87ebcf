import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { MeaningCard } from './MeaningCard';

import { NumberField } from '~/components/forms';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { DISPLAY_DECIMAL_COUNT, roundAmount, toAmount } from '~/domain/amounts';
import { vacationPerPeriodSchema } from '~/domain/input';
import { getVacationPerYear } from '~/domain/profile/payPeriod';
import { payPeriodSchema, type PayRuleValues } from '~/domain/profile/payRuleInput';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { toAmountOptions } from '~/locales/setupText';

/** The vacation credit per period, and what it adds up to in a year. */
export function VacationCreditField(): ReactElement {
  const format = useFormat();
  const { control } = useFormContext<PayRuleValues>();
  const field = useField(control, 'vacationPerPeriod');
  const period = payPeriodSchema.safeParse(useWatch({ control })).data;
  const credit = toAmount(vacationPerPeriodSchema.safeParse(field.value).data ?? '0');
  const yearlyAmount = period
    ? roundAmount(getVacationPerYear(period, credit), DISPLAY_DECIMAL_COUNT)
    : 0;

  return (
    <>
      <NumberField
        label={t('setup.vacation.label')}
        unit={t('setup.unit')}
        hint={credit === 0 ? t('setup.vacation.hint') : undefined}
        selectTextOnFocus
        {...field}
      />
      {yearlyAmount > 0 && (
        <MeaningCard
          {...ENTRY_STYLES.vacation}
          caption={t('setup.vacation.perYearLabel')}
          result={t('setup.vacation.perYear', toAmountOptions(yearlyAmount, format))}
        />
      )}
    </>
  );
}
