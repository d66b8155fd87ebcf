import { createContext } from 'react';

import { type Palette, PALETTES } from '~/constants/theme';

// NativeWind's `useColorScheme` does not unsubscribe on unmount, so only the root calls it.
export const PaletteContext = createContext<Palette>(PALETTES.light);
