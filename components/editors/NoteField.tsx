import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextField } from '~/components/forms';
import { countCharacters } from '~/domain/input';
import { MAX_NOTE_LENGTH } from '~/domain/limits';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';

const MIN_LENGTH_FOR_COUNTER = MAX_NOTE_LENGTH - 100;

interface NoteFieldProps {
  name?: 'note' | 'reason';
  label?: string;
  placeholder: string;
}

/** Has no `maxLength`, which would cut pasted text and count an emoji as two characters. */
export function NoteField({
  name = 'note',
  label = t('common.note'),
  placeholder,
}: NoteFieldProps): ReactElement {
  const { control } = useFormContext<Record<typeof name, string>>();
  const field = useField(control, name);
  const count = countCharacters(field.value.trim());
  const counter = t('editors.characterCount', { count, max: MAX_NOTE_LENGTH });
  const lengthError = count > MAX_NOTE_LENGTH ? t('common.errors.noteTooLong') : undefined;
  return (
    <TextField
      {...field}
      multiline
      label={label}
      placeholder={placeholder}
      hint={count >= MIN_LENGTH_FOR_COUNTER ? counter : undefined}
      error={lengthError ?? field.error}
    />
  );
}
