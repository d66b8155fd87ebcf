import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField, Field, NumberField } from '~/components/forms';
import { Banner, ChoiceList } from '~/components/ui';
import { toDayNumber } from '~/domain/dates';
import { isCloseDay } from '~/domain/ledger';
import {
  getPayslipDate,
  type OpeningContext,
  type OpeningValues,
} from '~/domain/profile/openingInput';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

/** The two opening balances, and the date that they are from. */
export function OpeningFields({ context }: { context: OpeningContext }): ReactElement {
  const { formatDate, formatExact, formatWeekdayDate } = useFormat();
  const { control, trigger } = useFormContext<OpeningValues>();
  const daysOff = useField(control, 'openingDaysOff');
  const vacation = useField(control, 'openingVacation');
  const source = useField(control, 'openingSource');
  const payslip = useField(control, 'payslipDate');
  const payslipDate = getPayslipDate(payslip.value, context);
  const payslipDay = toDayNumber(payslipDate);
  const balanceProps = {
    placeholder: formatExact(0),
    isSigned: true,
    selectTextOnFocus: true,
  };

  function changePayslipDate(date: string): void {
    payslip.onChange(date);
    void trigger('payslipDate');
  }

  return (
    <>
      <NumberField label={t('common.daysOff')} {...balanceProps} {...daysOff} />
      <NumberField label={t('common.vacation')} {...balanceProps} {...vacation} />
      <Field
        label={t('setup.opening.source')}
        hint={source.value ? undefined : t('setup.opening.sourceHint')}
        error={source.error}>
        <ChoiceList
          label={t('setup.opening.source')}
          choices={[
            {
              value: 'payslip' as const,
              label: t('setup.opening.payslip', { date: formatDate(payslipDay) }),
            },
            { value: 'firstEntry' as const, label: t('setup.opening.firstEntry') },
          ]}
          value={source.value ?? undefined}
          onChange={source.onChange}
        />
      </Field>
      {source.value === 'payslip' && (
        <DateField
          label={t('setup.opening.payslipDate')}
          value={payslipDate}
          hint={isCloseDay(context.schedule, payslipDay) ? undefined : t('setup.opening.notAClose')}
          error={payslip.error}
          onChange={changePayslipDate}
        />
      )}
      {source.value === 'payslip' && !payslip.error && (
        <Banner
          tone="accent"
          icon="calendar-start"
          title={t('setup.opening.countsFrom', { date: formatWeekdayDate(payslipDay + 1) })}
          message={t('setup.opening.countsFromMessage')}
        />
      )}
      {source.value === 'firstEntry' && (
        <Banner
          tone="accent"
          icon="calendar-check"
          title={t('setup.opening.countsAll')}
          message={t('setup.opening.countsAllMessage')}
        />
      )}
    </>
  );
}
