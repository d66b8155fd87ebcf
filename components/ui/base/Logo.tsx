import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}>
      <Icon name="lifebuoy" size={size * 0.66} color="on-accent" />
    </View>
  );
}
