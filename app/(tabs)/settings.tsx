import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { NotificationBanner } from '~/components/reminders/NotificationBanner';
import { IdentityCard } from '~/components/settings/IdentityCard';
import { PayRows } from '~/components/settings/PayRows';
import { PreferenceRows } from '~/components/settings/PreferenceRows';
import { SignOutRow } from '~/components/settings/SignOutRow';
import { ListGroup, ListRow, TabScreen, TitleRow } from '~/components/ui';
import { getAppVersion } from '~/config/appVersion';
import { t } from '~/locales';

export default function SettingsScreen(): ReactElement {
  const router = useRouter();
  return (
    <TabScreen>
      <TitleRow title={t('common.tabs.settings')} />
      <IdentityCard />
      <NotificationBanner />
      <PayRows />
      <PreferenceRows />
      <ListGroup title={t('settings.groups.data')}>
        <ListRow
          icon="export-variant"
          tone="onboard"
          label={t('export.title')}
          caption={t('settings.exportCaption')}
          onPress={() => router.navigate('/settings/export')}
        />
        <ListRow
          icon="shield-lock"
          tone="home"
          label={t('settings.privacy.title')}
          caption={t('settings.privacy.caption')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon="lifebuoy"
          label={t('settings.about.label')}
          caption={t('settings.about.version', { version: getAppVersion() })}
          onPress={() => router.navigate('/settings/about')}
        />
      </ListGroup>
      <ListGroup title={t('settings.groups.account')}>
        <ListRow
          icon="key-variant"
          tone="activity"
          label={t('settings.changePassword')}
          onPress={() => router.navigate('/auth/reset')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          tone="negative"
          label={t('settings.deleteAccount')}
          labelColor="negative"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>
    </TabScreen>
  );
}
