import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmailField } from './AuthFields';
import { AuthScreen } from './AuthScreen';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';

import { Button } from '~/components/ui';
import { emailSchema } from '~/domain/input';
import { useLinkParams } from '~/hooks/auth/useLinkParams';
import { useRequest } from '~/hooks/auth/useRequest';
import { useField } from '~/hooks/forms/useField';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

const schema = z.object({ email: emailSchema });

interface MailedCodeFlowProps {
  title: string;
  subtitle: string;
  requestCode(email: string): Promise<void>;
  /** Renders the form that submits the code. */
  children(email: string, linkCode: string): ReactElement;
}

/** Asks for an address, mails it a code, then asks for the code. A mailed link skips to the end. */
export function MailedCodeFlow({
  title,
  subtitle,
  requestCode,
  children,
}: MailedCodeFlowProps): ReactElement {
  const link = useLinkParams();
  const { user } = useSession();
  const request = useRequest();
  // A link must not switch a signed-in user to another account.
  const initialEmail = user?.email ?? link.email;
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const form = useForm({ defaultValues: { email: initialEmail }, resolver: zodResolver(schema) });
  const emailField = useField(form.control, 'email');

  const sendCode = form.handleSubmit(({ email }) =>
    request.send(() => requestCode(email).then(() => setSentEmail(email)))
  );
  const skipSending = form.handleSubmit(({ email }) => setSentEmail(email));

  const isFromLink = link.code !== '' && initialEmail !== '';
  const email = isFromLink ? initialEmail : sentEmail;
  if (email === null) {
    return (
      <AuthScreen title={title} subtitle={subtitle}>
        <EmailField
          {...emailField}
          readOnly={user !== null}
          enterKeyHint="send"
          onSubmitEditing={() => sendCode()}
        />
        <SubmitButton label={t('auth.sendCode')} request={request} onPress={sendCode} />
        <Button variant="outlined" label={t('auth.haveCode')} onPress={skipSending} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={isFromLink ? title : t('auth.checkMail')}
      subtitle={t(isFromLink ? 'auth.linkSubtitle' : 'auth.checkMailSubtitle', { email })}>
      {children(email, link.code)}
      <ResendCodeButton requestCode={() => requestCode(email)} />
      {!isFromLink && !user && (
        <Button variant="text" label={t('auth.changeEmail')} onPress={() => setSentEmail(null)} />
      )}
    </AuthScreen>
  );
}
