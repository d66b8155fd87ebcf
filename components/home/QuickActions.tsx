import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '~/components/ui';
import { t } from '~/locales';

const ACTIONS = [
  { labelKey: 'home.actions.addTrip', icon: 'ferry', route: '/trips/add' },
  { labelKey: 'home.actions.addLeave', icon: 'home-plus-outline', route: '/leaves/add' },
  { labelKey: 'home.actions.planRota', icon: 'calendar-sync-outline', route: '/rota/plan' },
] as const;

export function QuickActions(): ReactElement {
  const router = useRouter();
  return (
    <View className="flex-row flex-wrap gap-3">
      {ACTIONS.map(({ labelKey, icon, route }) => (
        <Touchable
          key={route}
          aria-label={t(labelKey)}
          onPress={() => router.push(route)}
          className="min-w-[30%] grow items-center gap-1 rounded-2xl border border-border px-1.5 py-2.5">
          <Icon name={icon} color="accent" />
          <Text variant="label">{t(labelKey)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
