import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { type EntryEditor, type EntrySource, useEntryEditor } from './useEntryEditor';

import { type EntryPreview, previewEntry } from '~/domain/editing/previews';
import { adjustmentAmountSchema } from '~/domain/input';
import { useLedger } from '~/hooks/useLedger';

export interface AdjustmentEditor extends EntryEditor<'adjustment'> {
  /** Null while the amount is invalid. */
  preview: EntryPreview | null;
}

export function useAdjustmentEditor(source: EntrySource<'adjustment'>): AdjustmentEditor {
  const entryEditor = useEntryEditor('adjustment', source);
  const { form, createDraft } = entryEditor;
  const ledger = useLedger();
  const [date, balance, amountText] = useWatch({
    control: form.control,
    name: ['date', 'balance', 'amount'],
  });
  const preview = useMemo(() => {
    const amount = adjustmentAmountSchema.safeParse(amountText).data;
    return amount ? previewEntry(ledger, createDraft({ date, balance, amount, reason: '' })) : null;
  }, [ledger, createDraft, date, balance, amountText]);
  return { ...entryEditor, preview };
}
