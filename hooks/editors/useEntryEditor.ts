import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useCallback, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { EntryDraft } from '~/domain/editing/previews';
import { ENTRY_SCHEMAS, type EntryFields, type EntryRecordType } from '~/domain/editing/schemas';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';
import type { RecordByType } from '~/types/records';

/** What an add or an edit route passes to its form. */
export interface EntrySource<Type extends EntryRecordType> {
  /** The suggested fields of a new record, or the current fields of `record`. */
  fields: EntryFields<Type>;
  record?: RecordByType[Type];
  isDeleted?: boolean;
  /** True when `fields` hold input from another form, which Cancel must not discard silently. */
  hasUnsavedInput?: boolean;
}

export interface EntryEditor<Type extends EntryRecordType> {
  recordType: Type;
  recordId: string;
  form: UseFormReturn<EntryFields<Type>>;
  editor: Editor;
  isNew: boolean;
  isDeletedElsewhere: boolean;
  isChangedElsewhere: boolean;
  createDraft(fields: EntryFields<Type>): EntryDraft;
  saveRecord(): void;
  deleteRecord(): void;
}

/** The form state and the writes that all five entry editors share. */
export function useEntryEditor<Type extends EntryRecordType>(
  recordType: Type,
  { fields, record, isDeleted = false, hasUnsavedInput = false }: EntrySource<Type>
): EntryEditor<Type> {
  const { createId } = useServices();
  const saveChanges = useSaveChanges();
  const saveWithUndo = useSaveWithUndo();
  const [recordId] = useState(() => record?.id ?? createId());
  const [openedFields] = useState(fields);
  // `values` follows an edit from another device in each field that the user has not changed.
  const form = useForm<EntryFields<Type>>({
    values: fields,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(ENTRY_SCHEMAS[recordType]),
  });
  const editor = useEditor({ isDirty: form.formState.isDirty || hasUnsavedInput });
  const isWriting = editor.status === 'saving' || editor.status === 'saved';

  const createDraft = useCallback(
    (draftFields: EntryFields<Type>) => {
      const draft = {
        ...(draftFields as EntryFields<EntryRecordType>),
        id: recordId,
        deleted: false,
      };
      return { recordType, record: draft } as EntryDraft;
    },
    [recordType, recordId]
  );

  async function writeDeletion(): Promise<void> {
    const deletion = { recordType, record: { ...record, deleted: true } } as EntryDraft;
    await saveWithUndo([deletion], t(`editors.${recordType as EntryRecordType}.deleted`));
  }

  return {
    recordType,
    recordId,
    form,
    editor,
    isNew: !record,
    isDeletedElsewhere: isDeleted,
    isChangedElsewhere: !isWriting && !isDeleted && !isEqual(fields, openedFields),
    createDraft,
    saveRecord: form.handleSubmit((parsedFields) =>
      editor.commit(() => saveChanges([createDraft(parsedFields)]))
    ),
    deleteRecord: () => editor.commit(writeDeletion),
  };
}
