import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/ui/base/Text';

/** A tab's large title. Its children are the round action buttons. */
export function TitleRow({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
