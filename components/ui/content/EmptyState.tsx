import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './IconTile';

import type { IconName } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import type { Tone } from '~/constants/theme';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 py-6">
      <IconTile icon={icon} tone={tone} isLarge />
      <Text role="heading" variant="heading" className="mt-3 self-stretch text-center">
        {title}
      </Text>
      <Text color="muted" className="self-stretch text-center">
        {message}
      </Text>
      {!!children && <View className="mt-4 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
