import { colorScheme, useColorScheme } from 'nativewind';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { PaletteContext } from './PaletteContext';

import { PALETTES } from '~/constants/theme';
import { useServices } from '~/hooks/useServices';
import { type Appearance, loadAppearance, saveAppearance } from '~/services/appearance';

export interface AppearanceSetting {
  appearance: Appearance;
  /** Applies the choice at once, and rejects when it cannot be stored. */
  changeAppearance(appearance: Appearance): Promise<void>;
}

export const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders its children only after the stored choice is applied, so no frame has the wrong theme. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage } = useServices();
  const currentScheme = useColorScheme().colorScheme ?? 'light';
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  const applyAppearance = useCallback((nextAppearance: Appearance) => {
    colorScheme.set(nextAppearance);
    setAppearance(nextAppearance);
  }, []);

  useEffect(() => {
    void loadAppearance(storage).then(applyAppearance);
  }, [storage, applyAppearance]);

  const setting = useMemo(
    () =>
      appearance && {
        appearance,
        changeAppearance(nextAppearance: Appearance) {
          applyAppearance(nextAppearance);
          return saveAppearance(storage, nextAppearance);
        },
      },
    [appearance, storage, applyAppearance]
  );

  if (!setting) return null;
  // A phone confirms `colorScheme.set` in a later event, so a fixed choice does not wait for it.
  const palette = PALETTES[setting.appearance === 'system' ? currentScheme : setting.appearance];
  return (
    <AppearanceContext value={setting}>
      <PaletteContext value={palette}>{children}</PaletteContext>
    </AppearanceContext>
  );
}
