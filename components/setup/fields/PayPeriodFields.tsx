import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { NextCloses } from './NextCloses';

import { DateField, NumberField } from '~/components/forms';
import { SegmentedControl } from '~/components/ui';
import type { DayNumber } from '~/domain/dates';
import { payPeriodSchema, type PayRuleValues } from '~/domain/profile/payRuleInput';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';

const PERIOD_TYPES = ['monthly', 'interval'] as const;

interface PayPeriodFieldsProps {
  /** The example closes start on this day. */
  startDay: DayNumber;
  closesLabel: string;
}

export function PayPeriodFields({ startDay, closesLabel }: PayPeriodFieldsProps): ReactElement {
  const { control } = useFormContext<PayRuleValues>();
  const periodType = useField(control, 'periodType');
  const closeDayOfMonth = useField(control, 'closeDayOfMonth');
  const periodDays = useField(control, 'periodDays');
  const periodAnchor = useField(control, 'periodAnchor');
  const period = payPeriodSchema.safeParse(useWatch({ control })).data;

  return (
    <>
      <SegmentedControl
        label={t('setup.period.label')}
        choices={PERIOD_TYPES.map((value) => ({ value, label: t(`setup.period.${value}`) }))}
        value={periodType.value}
        onChange={periodType.onChange}
      />
      {periodType.value === 'monthly' ? (
        <NumberField
          label={t('setup.period.closeDay')}
          unit={t('setup.period.closeDayUnit')}
          hint={t('setup.period.closeDayHint')}
          isInteger
          selectTextOnFocus
          {...closeDayOfMonth}
        />
      ) : (
        <>
          <NumberField
            label={t('setup.period.periodDays')}
            unit={t('setup.unit')}
            hint={t('setup.period.periodDaysHint')}
            isInteger
            selectTextOnFocus
            {...periodDays}
          />
          <DateField label={t('setup.period.anchor')} {...periodAnchor} />
        </>
      )}
      <NextCloses label={closesLabel} period={period} startDay={startDay} />
    </>
  );
}
