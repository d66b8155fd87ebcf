import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppHeader } from '~/components/shell/AppHeader';
import { TabBar } from '~/components/shell/TabBar';
import { TabScene } from '~/components/shell/TabScene';
import { SyncBadge } from '~/components/sync/SyncBadge';
import { useColors } from '~/hooks/useColors';

export default function TabsLayout(): ReactElement {
  const { background } = useColors();
  return (
    <View className="flex-1">
      <AppHeader>
        <SyncBadge />
      </AppHeader>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: background } }}>
        <Tabs.Screen name="index" />
      </Tabs>
    </View>
  );
}
