import { z } from 'zod';

import { withErrorCode } from './errorCodes';

import {
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '~/domain/limits';

/** Counts Unicode code points, as the server does. `text.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** The server refuses NUL and unpaired surrogates, which PostgreSQL cannot store. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

const storableTextSchema = z.string().refine(isStorableText, withErrorCode('textInvalidCharacter'));

export const noteSchema = storableTextSchema
  .trim()
  .refine((text) => countCharacters(text) <= MAX_NOTE_LENGTH, withErrorCode('noteTooLong'));

export const reasonSchema = noteSchema.min(1, withErrorCode('reasonRequired'));

export const titleSchema = storableTextSchema
  .trim()
  .min(1, withErrorCode('titleRequired'))
  .refine((text) => countCharacters(text) <= MAX_TITLE_LENGTH, withErrorCode('titleTooLong'));

/** Checks the outline only, so that international addresses pass. The server has the last check. */
export const emailSchema = storableTextSchema
  .trim()
  .toLowerCase()
  .min(1, withErrorCode('emailRequired'))
  .regex(/^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, withErrorCode('emailInvalid'));

/** The password of an existing account. It is never trimmed. */
export const passwordSchema = storableTextSchema
  .min(1, withErrorCode('passwordRequired'))
  .refine((text) => countCharacters(text) <= MAX_PASSWORD_LENGTH, withErrorCode('passwordTooLong'));

export const newPasswordSchema = passwordSchema.refine(
  (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  withErrorCode('passwordTooShort')
);
