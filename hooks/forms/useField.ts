import type { Ref } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { t } from '~/locales';
import common from '~/locales/en/common.json';

export interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  inputRef: Ref<TextInput>;
  onChange(value: Value): void;
}

function isErrorCode(message: string): message is keyof typeof common.errors {
  return message in common.errors;
}

/** Translates an input schema's error code; any other `message` is already the user's text. */
export function describeFieldError(message: string | undefined): string | undefined {
  return message && isErrorCode(message) ? t(`common.errors.${message}`) : message;
}

/** Returns the props that connect a field component to the form value `name`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name
): FieldBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: describeFieldError(fieldState.error?.message),
    inputRef: field.ref,
    onChange: field.onChange,
  };
}
