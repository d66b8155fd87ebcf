import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, ListGroup, ListRow, Logo, StackScreen, Text } from '~/components/ui';
import { getAppVersion } from '~/config/appVersion';
import { t } from '~/locales';

const CREDITS = ['holidays', 'countries', 'timeZones', 'font', 'icons'] as const;

export default function AboutScreen(): ReactElement {
  return (
    <StackScreen title={t('settings.about.title')}>
      <View className="items-center gap-1 py-4">
        <Logo size={72} />
        <Text variant="title" className="mt-2">
          {t('common.appName')}
        </Text>
        <Text variant="label" color="muted">
          {t('settings.about.version', { version: getAppVersion() })}
        </Text>
        <Text color="muted" className="mt-2 text-center">
          {t('settings.about.tagline')}
        </Text>
      </View>
      <Banner
        tone="accent"
        title={t('settings.about.disclaimerTitle')}
        message={t('common.disclaimer')}
      />
      <ListGroup title={t('settings.about.creditsTitle')}>
        {CREDITS.map((credit) => (
          <ListRow
            key={credit}
            label={t(`settings.about.credits.${credit}.label`)}
            caption={t(`settings.about.credits.${credit}.caption`)}
          />
        ))}
      </ListGroup>
    </StackScreen>
  );
}
