import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { type EntryEditor, type EntrySource, useEntryEditor } from './useEntryEditor';

import { toDayNumber } from '~/domain/dates';
import {
  type CashOutRisk,
  type EntryPreview,
  findCashOutRisk,
  previewEntry,
} from '~/domain/editing/previews';
import { ENTRY_SCHEMAS } from '~/domain/editing/schemas';
import { getSafeCashOut, listUnloggedGaps, type SafeCashOut } from '~/domain/ledger';
import { useLedger } from '~/hooks/useLedger';

export interface CashOutEditor extends EntryEditor<'cashOut'> {
  safe: SafeCashOut;
  hasUnloggedDays: boolean;
  /** Null while the amount or the date is invalid. */
  preview: EntryPreview | null;
  risk: CashOutRisk | null;
  isAcknowledged: boolean;
  setIsAcknowledged(isAcknowledged: boolean): void;
}

export function useCashOutEditor(source: EntrySource<'cashOut'>): CashOutEditor {
  const entryEditor = useEntryEditor('cashOut', source);
  const { form, recordId, createDraft } = entryEditor;
  const ledger = useLedger();
  const [date, days] = useWatch({ control: form.control, name: ['date', 'days'] });

  const safe = useMemo(
    () => getSafeCashOut(ledger, { fromDay: toDayNumber(date), excludedCashOutId: recordId }),
    [ledger, date, recordId]
  );
  const preview = useMemo(() => {
    const parsed = ENTRY_SCHEMAS.cashOut.safeParse({ date, days, note: '' });
    return parsed.success ? previewEntry(ledger, createDraft(parsed.data)) : null;
  }, [ledger, createDraft, date, days]);
  const hasUnloggedDays = useMemo(() => listUnloggedGaps(ledger).length > 0, [ledger]);

  // An acknowledgement holds for one amount on one date.
  const [acknowledged, setAcknowledged] = useState<{ date: string; days: string } | null>(null);
  if (acknowledged && (acknowledged.date !== date || acknowledged.days !== days)) {
    setAcknowledged(null);
  }

  return {
    ...entryEditor,
    safe,
    hasUnloggedDays,
    preview,
    risk: findCashOutRisk(safe, preview),
    isAcknowledged: acknowledged !== null,
    setIsAcknowledged: (isAcknowledged) => setAcknowledged(isAcknowledged ? { date, days } : null),
  };
}
