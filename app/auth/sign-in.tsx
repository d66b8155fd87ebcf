import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AuthScreen } from '~/components/auth/AuthScreen';
import { CredentialsForm } from '~/components/auth/CredentialsForm';
import { RemoveCopyButton } from '~/components/auth/RemoveCopyButton';
import { Banner, Button, Text } from '~/components/ui';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export default function SignInScreen(): ReactElement {
  const session = useSession();
  const signedOut = session.status === 'signedOut' ? session : null;
  const openWithEmail = (pathname: string, email: string): void =>
    router.push({ pathname, params: { email } });

  return (
    <AuthScreen
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      hasBackButton={false}>
      {signedOut?.reason === 'expired' && (
        <Banner
          tone="warning"
          title={t('auth.signIn.expiredTitle')}
          message={t('auth.signIn.expiredMessage')}
        />
      )}
      {signedOut?.reason === 'accountDeleted' && (
        <Banner tone="positive" message={t('auth.signIn.deletedMessage')} />
      )}
      <CredentialsForm
        initialEmail={signedOut?.lastEmail ?? ''}
        submitLabel={t('auth.signIn.submit')}
        onSubmit={session.signIn}>
        {(email) => (
          <>
            <Button
              variant="outlined"
              icon="email-fast-outline"
              label={t('auth.signIn.magic')}
              onPress={() => openWithEmail('/auth/magic', email)}
            />
            <Button
              variant="text"
              label={t('auth.signIn.forgotPassword')}
              onPress={() => openWithEmail('/auth/reset', email)}
            />
            <View className="flex-row flex-wrap items-center justify-center border-t border-border pt-3">
              <Text color="muted">{t('auth.signIn.newUser')}</Text>
              <Button
                variant="text"
                label={t('auth.signIn.createAccount')}
                onPress={() => openWithEmail('/auth/create-account', email)}
              />
            </View>
          </>
        )}
      </CredentialsForm>
      {signedOut?.reason === 'expired' && (
        <RemoveCopyButton
          variant="text"
          label={t('auth.signIn.remove')}
          warning={t('auth.signIn.removeWarning', { email: signedOut.lastEmail })}
        />
      )}
    </AuthScreen>
  );
}
