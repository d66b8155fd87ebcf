import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { toDayNumber } from '~/domain/dates';
import {
  hasRotaEntriesFrom,
  planRota,
  type RotaPlan,
  type RotaProblem,
} from '~/domain/planning/rota/planRota';
import { previewRota, type RotaPreview } from '~/domain/planning/rota/previewRota';
import {
  getDefaultRotaValues,
  rotaFormSchema,
  type RotaFormValues,
  type RotaPrefill,
} from '~/domain/planning/rota/rotaForm';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useValueUntilSave } from '~/hooks/forms/useValueUntilSave';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';
import type { RecordChange } from '~/types/records';

export type RotaControl = Control<RotaFormValues, unknown, RotaPlan>;

export type RotaOutcome =
  | { status: 'invalid' }
  | { status: 'blocked'; problem: RotaProblem }
  | { status: 'ready'; plan: RotaPlan; changes: RecordChange[]; preview: RotaPreview };

interface RotaForm {
  control: RotaControl;
  editor: Editor;
  outcome: RotaOutcome;
  hasExistingEntries: boolean;
  savePlan(): Promise<void>;
}

export function useRotaForm(prefill: RotaPrefill): RotaForm {
  const currentLedger = useLedger();
  const { createId } = useServices();
  const { formatDate, locale } = useFormat();
  const saveWithUndo = useSaveWithUndo();
  const [defaultValues] = useState(() =>
    getDefaultRotaValues(currentLedger.account, currentLedger.today, prefill)
  );
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(rotaFormSchema),
    mode: 'onChange',
  });
  const editor = useEditor({ isDirty: formState.isDirty });
  const ledger = useValueUntilSave(currentLedger, editor);
  const values = useWatch({ control });

  const outcome = useMemo((): RotaOutcome => {
    const plan = rotaFormSchema.safeParse(values).data;
    if (!plan) return { status: 'invalid' };
    const result = planRota(ledger.account, plan, createId);
    if (result.status === 'blocked') return result;
    const preview = previewRota(ledger, plan, result.changes, locale.firstWeekday);
    return { ...result, plan, preview };
  }, [values, ledger, createId, locale.firstWeekday]);

  const savePlan = handleSubmit(async () => {
    if (outcome.status !== 'ready') return;
    const message = t('planning.rota.saved', { date: formatDate(outcome.preview.endDay) });
    await editor.commit(() => saveWithUndo(outcome.changes, message));
  });

  const firstDay = toDayNumber(values.firstDate ?? defaultValues.firstDate);
  const hasExistingEntries = hasRotaEntriesFrom(ledger.account, firstDay);
  return { control, editor, outcome, hasExistingEntries, savePlan };
}
