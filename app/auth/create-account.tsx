import type { ReactElement } from 'react';

import { AuthScreen } from '~/components/auth/AuthScreen';
import { CredentialsForm } from '~/components/auth/CredentialsForm';
import { Button, Text } from '~/components/ui';
import { useLinkParams } from '~/hooks/auth/useLinkParams';
import { useGoBack } from '~/hooks/useGoBack';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export default function CreateAccountScreen(): ReactElement {
  const { signUp } = useSession();
  const { email } = useLinkParams();
  const goBack = useGoBack();
  return (
    <AuthScreen title={t('auth.createAccount.title')} subtitle={t('auth.createAccount.subtitle')}>
      <CredentialsForm
        isNewAccount
        initialEmail={email}
        submitLabel={t('auth.createAccount.submit')}
        onSubmit={signUp}
      />
      <Button variant="outlined" label={t('auth.createAccount.signIn')} onPress={goBack} />
      <Text variant="caption" color="muted" className="mt-1 text-center">
        {t('auth.createAccount.privacy')}
      </Text>
    </AuthScreen>
  );
}
