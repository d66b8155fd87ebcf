import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '~/components/ui/content/EmptyState';

/** A whole screen that shows one message and its actions. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <SafeAreaView className="flex-1 bg-background">
      <ScrollView contentContainerClassName="grow justify-center px-6">
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}
