import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CodeField, PasswordField } from './AuthFields';
import { SubmitButton } from './SubmitButton';

import { newPasswordSchema } from '~/domain/input';
import { useRequest } from '~/hooks/auth/useRequest';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';

// The server's limit. A code has 12 characters, and spaces and hyphens are ignored.
const MAX_CODE_LENGTH = 64;

const codeOnlySchema = z.object({
  code: z.string().trim().min(1, 'codeRequired').max(MAX_CODE_LENGTH, 'codeTooLong'),
  password: z.string(),
});
const withPasswordSchema = codeOnlySchema.extend({ password: newPasswordSchema });

interface CodeFormProps {
  /** The code of the link that opened the screen, or an empty string. */
  linkCode: string;
  submitLabel: string;
  hasNewPassword?: boolean;
  onSubmit(code: string, password: string): Promise<void>;
}

export function CodeForm({
  linkCode,
  submitLabel,
  hasNewPassword,
  onSubmit,
}: CodeFormProps): ReactElement {
  const request = useRequest();
  const form = useForm({
    values: { code: linkCode, password: '' },
    resolver: zodResolver(hasNewPassword ? withPasswordSchema : codeOnlySchema),
  });
  const codeField = useField(form.control, 'code');
  const passwordField = useField(form.control, 'password');
  const submit = form.handleSubmit(({ code, password }) =>
    request.send(() => onSubmit(code, password))
  );
  return (
    <>
      <CodeField
        {...codeField}
        enterKeyHint={hasNewPassword ? 'next' : 'go'}
        onSubmitEditing={() => (hasNewPassword ? form.setFocus('password') : submit())}
      />
      {hasNewPassword && (
        <PasswordField
          {...passwordField}
          isNew
          label={t('auth.newPassword')}
          onSubmitEditing={() => submit()}
        />
      )}
      <SubmitButton label={submitLabel} request={request} onPress={submit} />
    </>
  );
}
