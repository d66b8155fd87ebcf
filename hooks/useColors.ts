import { useColorScheme } from 'nativewind';

import { type Palette, PALETTES } from '~/constants/theme';

/** Returns the current palette, for props that take a colour value and no class name. */
export function useColors(): Palette {
  return PALETTES[useColorScheme().colorScheme ?? 'light'];
}
