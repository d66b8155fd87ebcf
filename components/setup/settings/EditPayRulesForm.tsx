import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { CorrectionBanner } from './CorrectionBanner';
import { EffectiveDateField } from './EffectiveDateField';
import { PayRuleFields } from './PayRuleFields';

import { FormScreen } from '~/components/forms';
import { createDeletion } from '~/domain/recordChanges';
import { usePayRuleEditor } from '~/hooks/setup/usePayRuleEditor';
import { useAccount } from '~/hooks/useAccount';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { t } from '~/locales';
import type { PayRuleChange } from '~/types/records';

/** The route `id` of the Profile's own rules. */
export const INITIAL_RULES_ID = 'initial';

interface EditPayRulesFormProps {
  /** Null edits the Profile's rules, which have no date and cannot be deleted. */
  change: PayRuleChange | null;
  isDeletedElsewhere?: boolean;
}

export function EditPayRulesForm({
  change,
  isDeletedElsewhere,
}: EditPayRulesFormProps): ReactElement {
  const { profile } = useAccount();
  const saveWithUndo = useSaveWithUndo();
  const [editedDate, setEditedDate] = useState<string>();
  const target = change && { id: change.id, effectiveDate: editedDate ?? change.effectiveDate };
  const { form, editor, results, savePayRules } = usePayRuleEditor({
    target,
    baseFields: change ?? profile,
    isDateEdited: target?.effectiveDate !== change?.effectiveDate,
  });

  function deleteChange(record: PayRuleChange): void {
    void editor.commit(() =>
      saveWithUndo([createDeletion('payRuleChange', record)], t('setup.payRules.deleted'))
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(change ? 'setup.payRules.editTitle' : 'setup.payRules.initial')}
        editor={editor}
        results={results}
        saveLabel={t('setup.payRules.save')}
        deleteLabel={t('setup.payRules.delete')}
        isDeletedElsewhere={isDeletedElsewhere}
        onSave={savePayRules}
        onDelete={change ? () => deleteChange(change) : undefined}>
        {target ? (
          <EffectiveDateField target={target} onChange={setEditedDate} />
        ) : (
          <CorrectionBanner target={null} />
        )}
        <PayRuleFields target={target} />
      </FormScreen>
    </FormProvider>
  );
}
