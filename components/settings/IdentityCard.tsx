import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, ListRow, Text } from '~/components/ui';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export function IdentityCard(): ReactElement | null {
  const { user } = useSession();
  const router = useRouter();
  if (!user) return null;

  return (
    <Card tone="accent" className="py-0">
      <View className="flex-row items-center gap-3 py-4">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
          <Icon name="account-hard-hat" size={28} color="on-accent" />
        </View>
        <View accessible className="flex-1">
          <Text variant="caption" color="muted">
            {t('settings.signedInAs')}
          </Text>
          <Text variant="strong">{user.email}</Text>
        </View>
      </View>
      {!user.isEmailConfirmed && (
        <View className="border-t border-accent/20">
          <ListRow
            label={t('settings.confirmEmail.label')}
            labelColor="accent"
            caption={t('settings.confirmEmail.caption')}
            onPress={() => router.navigate('/confirm-email')}
          />
        </View>
      )}
    </Card>
  );
}
