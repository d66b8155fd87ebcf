import type { ReactElement } from 'react';

import { DifferenceCard } from './DifferenceCard';
import { PeriodCard } from './PeriodCard';

import { FormScreen, NumberField, TextField } from '~/components/forms';
import { Banner, type FigureProps } from '~/components/ui';
import type { DayNumber } from '~/domain/dates';
import type { BalanceKind } from '~/domain/ledger';
import { BALANCE_KINDS } from '~/domain/payslip/comparison';
import type { LaterEdit } from '~/domain/payslip/status';
import { useField } from '~/hooks/forms/useField';
import { usePayslipForm } from '~/hooks/payslip/usePayslipForm';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

interface PayslipFormProps {
  closeDay: DayNumber;
  laterEdit: LaterEdit | null;
}

export function PayslipForm({ closeDay, laterEdit }: PayslipFormProps): ReactElement {
  const { formatChange, formatDate } = useFormat();
  const form = usePayslipForm(closeDay);
  const daysOff = useField(form.control, 'daysOff');
  const vacation = useField(form.control, 'vacation');
  const note = useField(form.control, 'note');
  const differences = form.comparisons.filter((comparison) => comparison.difference !== 0);

  function getResult(balance: BalanceKind): FigureProps {
    const label = t(`common.${balance}`);
    const comparison = form.comparisons.find((candidate) => candidate.balance === balance);
    if (!comparison) return { label, value: t('payslip.notEntered'), color: 'muted' };
    return comparison.difference === 0
      ? { label, value: t('payslip.matches'), color: 'positive' }
      : { label, value: formatChange(comparison.difference), color: 'warning' };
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
      {laterEdit && (
        <Banner
          tone="warning"
          icon="history"
          title={t('payslip.laterEdit.title')}
          message={t('payslip.laterEdit.message', {
            record: t(`payslip.laterEdit.records.${laterEdit.recordType}`),
            date: formatDate(laterEdit.day),
          })}
        />
      )}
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
      />
      {differences.map((comparison) => (
        <DifferenceCard
          key={comparison.balance}
          comparison={comparison}
          onAdjust={() => form.saveAndAdjust(comparison)}
        />
      ))}
      <TextField
        label={t('common.note')}
        placeholder={t('payslip.notePlaceholder')}
        multiline
        {...note}
      />
    </FormScreen>
  );
}
