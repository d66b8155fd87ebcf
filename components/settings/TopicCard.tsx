import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card, type IconName, IconTile, Text } from '~/components/ui';
import type { Tone } from '~/constants/theme';

interface TopicCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  message: string;
}

/** A heading with a paragraph. Its children are the actions that it offers. */
export function TopicCard({
  icon,
  tone,
  title,
  caption,
  message,
  children,
}: TopicCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          {!!caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
        </View>
      </View>
      <Text color="muted" className="text-[14px] leading-[20px]">
        {message}
      </Text>
      {children}
    </Card>
  );
}
