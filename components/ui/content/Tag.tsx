import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import { LIMITED_FONT_SCALE, TINT_CLASSES, type Tone } from '~/constants/theme';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export function Tag({ label, tone, icon, className }: TagProps): ReactElement {
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        TINT_CLASSES[tone],
        className
      )}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
