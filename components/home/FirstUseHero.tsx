import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { t } from '~/locales';

export function FirstUseHero(): ReactElement {
  const router = useRouter();
  return (
    <Card tone="onboard" className="gap-1.5">
      <Icon name={ENTRY_STYLES.onBoard.icon} size={28} color="onboard" />
      <Text role="heading" variant="title">
        {t('home.firstUse.title')}
      </Text>
      <Text>{t('home.firstUse.message')}</Text>
      <Button
        icon="calendar-sync-outline"
        label={t('home.actions.planRota')}
        className="mt-2"
        onPress={() => router.push('/rota/plan')}
      />
      <View className="mt-0.5 flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="outlined"
          label={t('home.actions.addTrip')}
          className="min-w-[47%] grow border-0 bg-background"
          onPress={() => router.push('/trips/add')}
        />
        <Button
          isCompact
          variant="outlined"
          label={t('home.actions.addLeave')}
          className="min-w-[47%] grow border-0 bg-background"
          onPress={() => router.push('/leaves/add')}
        />
      </View>
    </Card>
  );
}
