import type { ReactElement } from 'react';

import { AuthScreen } from '~/components/auth/AuthScreen';
import { CodeForm } from '~/components/auth/CodeForm';
import { ResendCodeButton } from '~/components/auth/ResendCodeButton';
import { Button, MessageScreen } from '~/components/ui';
import { useLinkParams } from '~/hooks/auth/useLinkParams';
import { useGoBack } from '~/hooks/useGoBack';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export default function ConfirmEmailScreen(): ReactElement {
  const { user, confirmEmail, resendConfirmation } = useSession();
  const { code } = useLinkParams();
  const goBack = useGoBack();
  const email = user?.email ?? '';

  if (user?.isEmailConfirmed) {
    return (
      <MessageScreen
        icon="check-decagram"
        tone="positive"
        title={t('auth.confirmEmail.doneTitle')}
        message={t('auth.confirmEmail.doneMessage', { email })}>
        <Button label={t('common.done')} onPress={goBack} />
      </MessageScreen>
    );
  }
  return (
    <AuthScreen
      title={t('auth.confirmEmail.title')}
      subtitle={t('auth.confirmEmail.subtitle', { email })}>
      <CodeForm
        linkCode={code}
        submitLabel={t('auth.confirmEmail.submit')}
        onSubmit={confirmEmail}
      />
      <ResendCodeButton requestCode={resendConfirmation} />
    </AuthScreen>
  );
}
