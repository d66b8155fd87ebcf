import { zodResolver } from '@hookform/resolvers/zod';
import { type Href, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { usePayslipName } from './usePayslipName';

import { toAmount, toDecimalString } from '~/domain/amounts';
import { type DayNumber, toIsoDate } from '~/domain/dates';
import { findLikelyCauses, type LikelyCauses } from '~/domain/payslip/causes';
import {
  type BalanceComparison,
  comparePayslip,
  findPayslipCheck,
  getAdjustmentAmount,
  listChecksForClose,
  listDifferences,
} from '~/domain/payslip/comparison';
import {
  parseFigure,
  type PayslipFields,
  payslipFormSchema,
  type PayslipFormValues,
} from '~/domain/payslip/payslipForm';
import { createDeletion } from '~/domain/recordChanges';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useFormat } from '~/hooks/useFormat';
import { useGoBack } from '~/hooks/useGoBack';
import { useLedger } from '~/hooks/useLedger';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';

export type ExplainedComparison = BalanceComparison & LikelyCauses;

interface PayslipForm {
  fields: UseFormReturn<PayslipFormValues, unknown, PayslipFields>;
  editor: Editor;
  /** One comparison for each balance that is currently typed as a valid number. */
  comparisons: ExplainedComparison[];
  isNew: boolean;
  isDeletedElsewhere: boolean;
  saveCheck(): Promise<void>;
  /** Saves the check, then opens an adjustment that would remove the difference. */
  saveAndAdjust(comparison: BalanceComparison): Promise<void>;
  deleteCheck(): Promise<void>;
}

export function usePayslipForm(closeDay: DayNumber): PayslipForm {
  const ledger = useLedger();
  const router = useRouter();
  const goBack = useGoBack();
  const { createId } = useServices();
  const { formatExact } = useFormat();
  const saveChanges = useSaveChanges();
  const saveWithUndo = useSaveWithUndo();
  const showSnackbar = useSnackbar();
  const name = usePayslipName(closeDay);
  const closeDate = toIsoDate(closeDay);

  // The last version stays in the form when another device deletes the check.
  const storedCheck = findPayslipCheck(ledger, closeDay);
  const [check, setCheck] = useState(storedCheck);
  if (storedCheck && storedCheck !== check) setCheck(storedCheck);

  const formatFigure = (figure?: string | null): string =>
    figure ? formatExact(toAmount(figure)) : '';
  const form = useForm({
    resolver: zodResolver(payslipFormSchema),
    values: {
      daysOff: formatFigure(check?.daysOff),
      vacation: formatFigure(check?.vacation),
      note: check?.note ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState, handleSubmit } = form;
  const nextHrefRef = useRef<Href | null>(null);
  const editor = useEditor({
    isDirty: formState.isDirty,
    onSaved: () => (nextHrefRef.current ? router.replace(nextHrefRef.current) : goBack()),
  });

  const [daysOff, vacation] = useWatch({ control, name: ['daysOff', 'vacation'] });
  const figures = { closeDate, daysOff: parseFigure(daysOff), vacation: parseFigure(vacation) };
  const comparisons = comparePayslip(ledger, figures).map((comparison) => ({
    ...comparison,
    ...findLikelyCauses(ledger, comparison),
  }));

  function writeCheck(fields: PayslipFields): Promise<void> {
    const record = { id: check?.id ?? createId(), deleted: false, closeDate, ...fields };
    return saveChanges([{ recordType: 'payslipCheck', record }]);
  }

  const saveCheck = handleSubmit((fields) =>
    editor.commit(async () => {
      await writeCheck(fields);
      const isMatch = listDifferences(ledger, { closeDate, ...fields }).length === 0;
      showSnackbar({ message: t(isMatch ? 'payslip.savedMatching' : 'payslip.savedDiffering') });
    })
  );

  function saveAndAdjust(comparison: BalanceComparison): Promise<void> {
    const params = {
      date: closeDate,
      balance: comparison.balance,
      amount: toDecimalString(getAdjustmentAmount(comparison)),
      reason: t('payslip.difference.reason', { name }),
    };
    return handleSubmit((fields) =>
      editor.commit(async () => {
        await writeCheck(fields);
        nextHrefRef.current = { pathname: '/adjustments/add', params };
      })
    )();
  }

  function deleteCheck(): Promise<void> {
    const deletions = listChecksForClose(ledger, closeDay).map((record) =>
      createDeletion('payslipCheck', record)
    );
    return editor.commit(() => saveWithUndo(deletions, t('payslip.deleted')));
  }

  return {
    fields: form,
    editor,
    comparisons,
    isNew: check === null,
    isDeletedElsewhere: check !== null && storedCheck === null,
    saveCheck,
    saveAndAdjust,
    deleteCheck,
  };
}
