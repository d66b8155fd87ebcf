import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Field, KeyboardLayout, TextField } from '~/components/forms';
import { ExportRecordsButton } from '~/components/shell/ExportRecordsButton';
import { Banner, Button, ScreenHeader } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { useRequest } from '~/hooks/auth/useRequest';
import { type ServiceErrorCode, useSession } from '~/hooks/useSession';
import { t } from '~/locales';
import { describeServiceError } from '~/locales/serviceErrorText';

function describeFailure(code: ServiceErrorCode): string {
  return code === 'offline' || code === 'unreachable'
    ? t('auth.deleteAccount.offline')
    : describeServiceError(code);
}

export default function DeleteAccountScreen(): ReactElement {
  const { user, deleteAccount } = useSession();
  const request = useRequest();
  const [keyword, setKeyword] = useState('');
  const isConfirmed = keyword.trim().toUpperCase() === t('auth.deleteAccount.keyword');

  const footer = (
    <>
      {request.errorCode && (
        <Field error={describeFailure(request.errorCode)} maxErrorFontScale={LIMITED_FONT_SCALE} />
      )}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('auth.deleteAccount.submit')}
        disabled={!isConfirmed}
        isBusy={request.isBusy}
        onPress={() => request.send(deleteAccount)}
      />
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={t('auth.deleteAccount.title')} />
      <KeyboardLayout footer={footer}>
        <Banner
          tone="negative"
          title={t('auth.deleteAccount.warningTitle')}
          message={t('auth.deleteAccount.warningMessage', { email: user?.email })}
        />
        <ExportRecordsButton variant="outlined" />
        <TextField
          label={t('auth.deleteAccount.label')}
          value={keyword}
          onChange={setKeyword}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </KeyboardLayout>
    </View>
  );
}
