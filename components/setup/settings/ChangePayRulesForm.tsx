import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { CorrectionBanner } from './CorrectionBanner';
import { EffectiveDateField } from './EffectiveDateField';
import { PayRuleFields } from './PayRuleFields';

import { FormScreen } from '~/components/forms';
import { SegmentedControl } from '~/components/ui';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import { getPayRules } from '~/domain/ledger';
import { usePayRuleEditor } from '~/hooks/setup/usePayRuleEditor';
import { useLedger } from '~/hooks/useLedger';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

const MODES = ['fromDate', 'correction'] as const;

/** Adds a change from a date, or corrects the rules that apply today in place. */
export function ChangePayRulesForm(): ReactElement {
  const { createId } = useServices();
  const { account, schedule, today } = useLedger();
  const [mode, setMode] = useState<(typeof MODES)[number]>('fromDate');
  const [newChange, setNewChange] = useState(() => ({
    id: createId(),
    effectiveDate: toIsoDate(today),
  }));

  const isCorrection = mode === 'correction';
  const baseRules = getPayRules(
    schedule,
    isCorrection ? today : toDayNumber(newChange.effectiveDate)
  );
  const baseChange = account.payRuleChanges.find(({ id }) => id === baseRules.changeId) ?? null;
  const target = isCorrection ? baseChange : newChange;
  const { form, editor, results, savePayRules } = usePayRuleEditor({
    target,
    baseFields: baseRules.fields,
    isDateEdited: false,
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('setup.payRules.changeTitle')}
        editor={editor}
        results={results}
        saveLabel={t('setup.payRules.save')}
        isSaveDisabled={!form.formState.isDirty}
        onSave={savePayRules}>
        <SegmentedControl
          label={t('setup.payRules.mode')}
          choices={MODES.map((value) => ({ value, label: t(`setup.payRules.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {isCorrection ? (
          <CorrectionBanner target={target} />
        ) : (
          <EffectiveDateField
            target={newChange}
            onChange={(effectiveDate) => setNewChange({ ...newChange, effectiveDate })}
          />
        )}
        <PayRuleFields target={target} />
      </FormScreen>
    </FormProvider>
  );
}
