import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { FigureProps } from '~/components/ui';
import type { PayRuleFields } from '~/domain/ledger';
import { type PayRuleTarget, writePayRules } from '~/domain/profile/payRuleHistory';
import { payRulesSchema, type PayRuleValues, toPayRuleValues } from '~/domain/profile/payRuleInput';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useBalancePreview } from '~/hooks/setup/useBalancePreview';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { t } from '~/locales';

interface PayRuleEditorOptions {
  target: PayRuleTarget;
  /** Fills every field that the user has not edited, also when it changes later. */
  baseFields: PayRuleFields;
  isDateEdited: boolean;
}

export interface PayRuleEditor {
  form: UseFormReturn<PayRuleValues, unknown, PayRuleFields>;
  editor: Editor;
  results: FigureProps[];
  savePayRules(): void;
}

export function usePayRuleEditor({
  target,
  baseFields,
  isDateEdited,
}: PayRuleEditorOptions): PayRuleEditor {
  const account = useAccount();
  const { formatExact } = useFormat();
  const saveWithUndo = useSaveWithUndo();
  const form = useForm<PayRuleValues, unknown, PayRuleFields>({
    values: toPayRuleValues(baseFields, formatExact),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(payRulesSchema),
  });
  const editor = useEditor({ isDirty: form.formState.isDirty || isDateEdited });

  const typedFields = payRulesSchema.safeParse(useWatch({ control: form.control })).data;
  const results = useBalancePreview(
    typedFields ? writePayRules(account, target, typedFields) : null
  );

  const savePayRules = form.handleSubmit((fields) =>
    editor.commit(() =>
      saveWithUndo(writePayRules(account, target, fields), t('setup.payRules.saved'))
    )
  );
  return { form, editor, results, savePayRules };
}
