import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './IconTile';

import type { IconName } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import type { TextColor, Tone } from '~/constants/theme';
import { useHasLargeText } from '~/hooks/useHasLargeText';

export interface RowContentProps {
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  labelColor?: TextColor;
  /** Truncates the label and the caption, for rows that show a user's long text. Large text doubles it. */
  maxLineCount?: number;
}

export function RowContent({
  label,
  caption,
  icon,
  tone,
  labelColor,
  maxLineCount,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const lineCount = maxLineCount && hasLargeText ? maxLineCount * 2 : maxLineCount;
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="row" color={labelColor} numberOfLines={lineCount}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" color="muted" numberOfLines={lineCount}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}
