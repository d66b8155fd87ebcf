import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { CodeForm } from '~/components/auth/CodeForm';
import { MailedCodeFlow } from '~/components/auth/MailedCodeFlow';
import { useGoBack } from '~/hooks/useGoBack';
import { useSession } from '~/hooks/useSession';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';

/** Resets a forgotten password, or changes a signed-in user's. */
export default function ResetPasswordScreen(): ReactElement {
  const { requestReset, confirmReset } = useSession();
  const showSnackbar = useSnackbar();
  const [isSaved, setIsSaved] = useState(false);

  // In an effect, so that the destination follows the session status after the reset.
  const leaveScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  async function savePassword(email: string, code: string, password: string): Promise<void> {
    await confirmReset(email, code, password);
    showSnackbar({ message: t('auth.reset.done') });
    setIsSaved(true);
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
