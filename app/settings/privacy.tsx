import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { TopicCard } from '~/components/settings/TopicCard';
import { Button, EmptyState, StackScreen } from '~/components/ui';
import { t } from '~/locales';

export default function PrivacyScreen(): ReactElement {
  const router = useRouter();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <EmptyState
        icon="shield-lock"
        tone="home"
        title={t('settings.privacy.headline')}
        message={t('settings.privacy.summary')}
      />
      <TopicCard
        icon="card-account-details"
        tone="onboard"
        title={t('settings.privacy.held.title')}
        message={t('settings.privacy.held.message')}
      />
      <TopicCard
        icon="cloud-lock"
        tone="vacation"
        title={t('settings.privacy.stored.title')}
        message={t('settings.privacy.stored.message')}
      />
      <TopicCard
        icon="ship-wheel"
        tone="travel"
        title={t('settings.privacy.control.title')}
        message={t('settings.privacy.control.message')}>
        <Button
          isCompact
          variant="outlined"
          className="bg-background"
          label={t('settings.privacy.exportAction')}
          onPress={() => router.navigate('/settings/export')}
        />
      </TopicCard>
    </StackScreen>
  );
}
