import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { DifferenceCard } from './DifferenceCard';
import { LaterEditBanner } from './LaterEditBanner';
import { PeriodCard } from './PeriodCard';

import { NoteField } from '~/components/editors/NoteField';
import { FormScreen, NumberField } from '~/components/forms';
import type { FigureProps } from '~/components/ui';
import type { DayNumber } from '~/domain/dates';
import { BALANCE_KINDS, type BalanceKind } from '~/domain/ledger';
import type { LaterEdit } from '~/domain/payslip/status';
import { useField } from '~/hooks/forms/useField';
import { usePayslipForm } from '~/hooks/payslip/usePayslipForm';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';

interface PayslipFormProps {
  closeDay: DayNumber;
  laterEdit: LaterEdit | null;
}

export function PayslipForm({ closeDay, laterEdit }: PayslipFormProps): ReactElement {
  const { formatChange } = useFormat();
  const form = usePayslipForm(closeDay);
  const daysOff = useField(form.fields.control, 'daysOff');
  const vacation = useField(form.fields.control, 'vacation');
  const differences = form.comparisons.filter((comparison) => comparison.difference !== 0);

  /** A vacation figure also settles the missing-figure error, which the days-off field shows. */
  function changeVacation(text: string): void {
    vacation.onChange(text);
    if (daysOff.error) void form.fields.trigger('daysOff');
  }

  function getResult(balance: BalanceKind): FigureProps {
    const label = getBalanceLabel(balance);
    const comparison = form.comparisons.find((candidate) => candidate.balance === balance);
    if (!comparison) return { label, value: t('payslip.notEntered'), color: 'muted' };
    return comparison.difference === 0
      ? { label, value: t('payslip.matches'), color: 'positive' }
      : {
          label: t(`payslip.differsBy.${balance}`),
          value: formatChange(comparison.difference),
          color: 'warning',
        };
  }

  return (
    <FormScreen
      title={t('payslip.title')}
      editor={form.editor}
      results={form.comparisons.length > 0 ? BALANCE_KINDS.map(getResult) : []}
      saveLabel={t('payslip.save')}
      deleteLabel={t('payslip.delete')}
      isDeletedElsewhere={form.isDeletedElsewhere}
      onSave={form.saveCheck}
      onDelete={form.isNew ? undefined : form.deleteCheck}>
      {laterEdit && differences.length > 0 && <LaterEditBanner edit={laterEdit} />}
      <PeriodCard closeDay={closeDay} caption={t('payslip.summary.atClose')} />
      <NumberField
        label={t('payslip.fields.daysOff')}
        unit={t('payslip.unit')}
        isSigned
        {...daysOff}
      />
      <NumberField
        label={t('payslip.fields.vacation')}
        hint={t('payslip.fieldsHint')}
        unit={t('payslip.unit')}
        isSigned
        {...vacation}
        onChange={changeVacation}
      />
      {differences.map((comparison) => (
        <DifferenceCard
          key={comparison.balance}
          comparison={comparison}
          onAdjust={() => form.saveAndAdjust(comparison)}
        />
      ))}
      <FormProvider {...form.fields}>
        <NoteField placeholder={t('payslip.notePlaceholder')} />
      </FormProvider>
    </FormScreen>
  );
}
