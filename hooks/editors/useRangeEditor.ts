import { useMemo } from 'react';
import { type Path, useWatch } from 'react-hook-form';

import { type EntryEditor, type EntrySource, useEntryEditor } from './useEntryEditor';

import { previewRangeEntry, type RangePreview } from '~/domain/editing/previews';
import { ENTRY_SCHEMAS, type EntryFields, type RangeRecordType } from '~/domain/editing/schemas';
import type { DayEntry } from '~/domain/planning/dayEntries';
import { makeRoom } from '~/domain/planning/makeRoom';
import { describeFieldError } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';
import { describeEntry } from '~/locales/entryText';

export interface RangeEditor<Type extends RangeRecordType> extends EntryEditor<Type> {
  /** The current fields without the note. */
  fields: EntryFields<Type>;
  /** Null while the dates or the travel days are invalid. */
  preview: RangePreview | null;
  /** Returns a field's error as soon as it arises, also when another field's change causes it. */
  getLiveError(name: 'startDate' | 'endDate' | 'travelBackDays'): string | undefined;
  makeRoomAndSave(): void;
}

/** Adds the live preview and the clash handling of trips, leave and activities. */
export function useRangeEditor<Type extends RangeRecordType>(
  recordType: Type,
  source: EntrySource<Type>
): RangeEditor<Type> {
  const entryEditor = useEntryEditor(recordType, source);
  const { form, editor, createDraft } = entryEditor;
  const { createId } = useServices();
  const ledger = useLedger();
  const format = useFormat();
  const saveWithUndo = useSaveWithUndo();

  // The result keeps its identity while only the note changes, so typing rebuilds no ledger.
  const fields = useWatch({
    control: form.control,
    compute: (values: EntryFields<Type>): EntryFields<Type> => ({ ...values, note: '' }),
  });
  const parsed = useMemo(() => ENTRY_SCHEMAS[recordType].safeParse(fields), [recordType, fields]);
  const preview = useMemo(
    () => (parsed.success ? previewRangeEntry(ledger, createDraft(parsed.data) as DayEntry) : null),
    [ledger, createDraft, parsed]
  );

  async function saveWithRoom(parsedFields: EntryFields<Type>): Promise<void> {
    const plan = makeRoom(ledger.account, createDraft(parsedFields) as DayEntry, createId);
    if (plan.status === 'ready') {
      await editor.commit(() => saveWithUndo(plan.changes, t('editors.clash.saved')));
      return;
    }
    const entry = describeEntry(plan.problem.entry, format);
    const message = t('editors.clash.noteTooLong', { entry });
    form.setError('note' as Path<EntryFields<Type>>, { message }, { shouldFocus: true });
  }

  return {
    ...entryEditor,
    fields,
    preview,
    getLiveError: (name) =>
      describeFieldError(parsed.error?.issues.find((issue) => issue.path[0] === name)?.message),
    makeRoomAndSave: form.handleSubmit(saveWithRoom),
  };
}
