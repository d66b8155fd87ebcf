import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Palette } from '~/constants/theme';
import { useColors } from '~/hooks/useColors';

/** Converts `#RRGGBB` to the `R G B` form that tailwind.config.js expects. */
function toChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

const getVariables = memoize((palette: Palette) =>
  vars(mapKeys(mapValues(palette, toChannels), (_channels, name) => `--color-${name}`))
);

/** Defines the colour tokens for its children. The root and each modal have one. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={getVariables(useColors())} {...props} />;
}
