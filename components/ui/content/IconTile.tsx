import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '~/components/ui/base/Icon';
import { TINT_CLASSES, type Tone } from '~/constants/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps): ReactElement {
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
