import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppHeader } from './AppHeader';

import { Skeleton } from '~/components/ui';
import { t } from '~/locales';

/** The outline of Home. Its children replace the first block. */
export function LoadingScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <AppHeader />
      <View className="gap-3 px-6 pt-1">
        {children ?? <Skeleton className="h-32" />}
        <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-28 flex-1" />
            <Skeleton className="h-28 flex-1" />
          </View>
          <Skeleton className="h-24" />
          <Skeleton className="h-16" />
          <Skeleton className="h-32" />
        </View>
      </View>
    </View>
  );
}
