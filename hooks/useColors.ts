import { useContext } from 'react';

import type { Palette } from '~/constants/theme';
import { PaletteContext } from '~/contexts/PaletteContext';

/** Returns the current palette, for props that take a colour value and no class name. */
export function useColors(): Palette {
  return useContext(PaletteContext);
}
