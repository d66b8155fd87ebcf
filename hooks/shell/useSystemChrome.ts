import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'nativewind';
import { useEffect } from 'react';

import { PALETTES } from '~/constants/theme';

/** Matches the status bar and the window behind the app to the palette. */
export function useSystemChrome(): void {
  const palette = PALETTES[useColorScheme().colorScheme ?? 'light'];
  useEffect(() => {
    setStatusBarStyle(palette === PALETTES.dark ? 'light' : 'dark');
    void setBackgroundColorAsync(palette.background);
  }, [palette]);
}
