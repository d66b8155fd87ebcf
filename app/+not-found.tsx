import type { ReactElement } from 'react';

import { Button, MessageScreen } from '~/components/ui';
import { useGoBack } from '~/hooks/useGoBack';
import { t } from '~/locales';

export default function NotFoundScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <MessageScreen
      icon="compass-off-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}>
      <Button label={t('common.notFound.action')} onPress={goBack} />
    </MessageScreen>
  );
}
