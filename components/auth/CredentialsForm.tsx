import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmailField, PasswordField } from './AuthFields';
import { SubmitButton } from './SubmitButton';

import { emailSchema, newPasswordSchema, passwordSchema } from '~/domain/input';
import { useRequest } from '~/hooks/auth/useRequest';
import { useField } from '~/hooks/forms/useField';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

interface CredentialsFormProps {
  initialEmail: string;
  submitLabel: string;
  isNewAccount?: boolean;
  onSubmit(email: string, password: string): Promise<void>;
  /** Renders the alternatives below the button, which carry the typed address along. */
  children?(email: string): ReactNode;
}

export function CredentialsForm({
  initialEmail,
  submitLabel,
  isNewAccount,
  onSubmit,
  children,
}: CredentialsFormProps): ReactElement {
  const request = useRequest();
  const form = useForm({
    defaultValues: { email: initialEmail, password: '' },
    resolver: zodResolver(isNewAccount ? signUpSchema : signInSchema),
  });
  const emailField = useField(form.control, 'email');
  const passwordField = useField(form.control, 'password');
  const submit = form.handleSubmit(({ email, password }) =>
    request.send(() => onSubmit(email, password))
  );
  return (
    <>
      <EmailField
        {...emailField}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField {...passwordField} isNew={isNewAccount} onSubmitEditing={() => submit()} />
      <SubmitButton label={submitLabel} request={request} onPress={submit} />
      {children?.(emailField.value)}
    </>
  );
}
