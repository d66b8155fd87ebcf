import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';

/** A scrolling screen with a back button and no text input. */
export function StackScreen({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={title} />
      <ScrollView focusable>
        <View className="gap-3 px-6 pt-2" style={{ paddingBottom: bottom + 24 }}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
