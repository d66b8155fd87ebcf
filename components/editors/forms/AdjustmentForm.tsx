import type { ReactElement } from 'react';

import { EntryScreen } from '~/components/editors/EntryScreen';
import { NoteField } from '~/components/editors/NoteField';
import { OpeningNotice } from '~/components/editors/OpeningNotice';
import { DateField, NumberField } from '~/components/forms';
import { SegmentedControl } from '~/components/ui';
import { BALANCE_KINDS } from '~/domain/ledger';
import { useAdjustmentEditor } from '~/hooks/editors/useAdjustmentEditor';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';

export function AdjustmentForm(source: EntrySource<'adjustment'>): ReactElement {
  const { formatExact } = useFormat();
  const adjustmentEditor = useAdjustmentEditor(source);
  const { form, preview } = adjustmentEditor;
  const balance = useField(form.control, 'balance');
  const amount = useField(form.control, 'amount');
  const date = useField(form.control, 'date');

  return (
    <EntryScreen
      entryEditor={adjustmentEditor}
      preview={preview}
      effect="neutral"
      balance={balance.value}>
      <SegmentedControl
        {...balance}
        label={t('editors.adjustment.balance')}
        choices={BALANCE_KINDS.map((value) => ({ value, label: getBalanceLabel(value) }))}
      />
      <NumberField
        {...amount}
        isSigned
        label={t('editors.adjustment.amount')}
        hint={t('editors.adjustment.amountHint')}
        placeholder={formatExact(0)}
      />
      <DateField {...date} label={t('editors.date')} />
      <OpeningNotice preview={preview} />
      <NoteField
        name="reason"
        label={t('editors.adjustment.reason')}
        placeholder={t('editors.adjustment.reasonPlaceholder')}
      />
    </EntryScreen>
  );
}
