import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToSync } from '~/hooks/usePullToSync';

/** The scrolling body of a tab. Pulling it down syncs. */
export function TabScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="gap-3 px-6 pb-6 pt-1"
      refreshControl={<RefreshControl {...usePullToSync()} />}>
      {children}
    </ScrollView>
  );
}
