import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Text } from '~/components/ui';
import { t } from '~/locales';

export function FirstUseCard(): ReactElement {
  const router = useRouter();
  return (
    <Card tone="accent" className="gap-1">
      <Text role="heading" variant="strong">
        {t('calendar.firstUse.title')}
      </Text>
      <Text color="muted">{t('calendar.firstUse.message')}</Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="grow"
          label={t('calendar.add.rota')}
          onPress={() => router.push('/rota/plan')}
        />
        <Button
          isCompact
          variant="outlined"
          className="grow bg-background"
          label={t('calendar.add.trip')}
          onPress={() => router.push('/trips/add')}
        />
      </View>
    </Card>
  );
}
