import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { useColors } from '~/hooks/useColors';

const LIFEBUOY_IMAGE = require('~/assets/images/notification-icon.png');

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}>
      <Image
        source={LIFEBUOY_IMAGE}
        tintColor={colors['on-accent']}
        style={{ width: size * 0.68, height: size * 0.68 }}
      />
    </View>
  );
}
