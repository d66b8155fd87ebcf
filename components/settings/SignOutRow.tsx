import type { ReactElement } from 'react';

import { ListRow } from '~/components/ui';
import { useSignOut } from '~/hooks/settings/useSignOut';
import { t } from '~/locales';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  return (
    <ListRow
      icon="logout"
      tone="activity"
      label={t('settings.signOut.label')}
      trailing={null}
      onPress={signOut}
    />
  );
}
