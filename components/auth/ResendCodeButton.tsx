import type { ReactElement } from 'react';

import { SubmitButton } from './SubmitButton';

import { useRequest } from '~/hooks/auth/useRequest';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';

export function ResendCodeButton({ requestCode }: { requestCode(): Promise<void> }): ReactElement {
  const request = useRequest();
  const showSnackbar = useSnackbar();
  async function resendCode(): Promise<void> {
    await requestCode();
    showSnackbar({ message: t('auth.codeSent') });
  }
  return (
    <SubmitButton
      variant="outlined"
      label={t('auth.resendCode')}
      request={request}
      onPress={() => request.send(resendCode)}
    />
  );
}
