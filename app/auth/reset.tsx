import { Redirect, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CodeForm } from '~/components/auth/CodeForm';
import { MailedCodeFlow } from '~/components/auth/MailedCodeFlow';
import { useGoBack } from '~/hooks/useGoBack';
import { useSession } from '~/hooks/useSession';
import { useSnackbar } from '~/hooks/useSnackbar';
import { useStartRoute } from '~/hooks/useStartRoute';
import { t } from '~/locales';

/** Resets a forgotten password, or changes a signed-in user's. */
export default function ResetPasswordScreen(): ReactElement {
  const { user, requestReset, confirmReset } = useSession();
  const showSnackbar = useSnackbar();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const startRoute = useStartRoute();
  const [hasSignedIn, setHasSignedIn] = useState(false);

  async function savePassword(email: string, code: string, password: string): Promise<void> {
    await confirmReset(email, code, password);
    showSnackbar({ message: t('auth.reset.done') });
    if (!user) {
      setHasSignedIn(true);
    } else if (navigation.isFocused()) {
      goBack();
    }
  }

  if (hasSignedIn) {
    return <Redirect href={startRoute} />;
  }
  return (
    <MailedCodeFlow
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      requestCode={requestReset}>
      {(email, linkCode) => (
        <CodeForm
          hasNewPassword
          linkCode={linkCode}
          submitLabel={t('auth.reset.submit')}
          onSubmit={(code, password) => savePassword(email, code, password)}
        />
      )}
    </MailedCodeFlow>
  );
}
