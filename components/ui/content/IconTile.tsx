import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '~/components/ui/base/Icon';
import { TINT_CLASSES, type Tone } from '~/constants/theme';
import { useHasLargeText } from '~/hooks/useHasLargeText';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

/** A row's tile is left out when large text needs its width. */
export function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps): ReactElement | null {
  if (useHasLargeText() && !isLarge) {
    return null;
  }
  return (
    <View
      className={twMerge(
        'items-center justify-center',
        isLarge ? 'h-[72px] w-[72px] rounded-3xl' : 'h-10 w-10 rounded-xl',
        TINT_CLASSES[tone]
      )}>
      <Icon name={icon} size={isLarge ? 36 : 21} color={tone} />
    </View>
  );
}
