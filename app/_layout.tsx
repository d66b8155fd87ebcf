import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashBoundary } from '~/components/shell/CrashBoundary';
import { SessionGate } from '~/components/shell/SessionGate';
import { ThemeScope } from '~/components/ui';
import { AppearanceProvider } from '~/contexts/AppearanceContext';
import { ConfirmProvider } from '~/contexts/ConfirmContext';
import { FormatProvider } from '~/contexts/FormatContext';
import { SessionProvider } from '~/contexts/SessionContext';
import { SnackbarProvider } from '~/contexts/SnackbarContext';
import { TodayProvider } from '~/contexts/TodayContext';
import { UndoProvider } from '~/contexts/UndoContext';
import { useAppFonts } from '~/hooks/shell/useAppFonts';
import { useSystemChrome } from '~/hooks/shell/useSystemChrome';

// A screen opened by a link or a reminder has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const areFontsReady = useAppFonts();
  useSystemChrome();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <ThemeScope className="flex-1 bg-background">
            <SessionProvider>
              <TodayProvider>
                <FormatProvider>
                  <SnackbarProvider>
                    <ConfirmProvider>
                      <UndoProvider>
                        <CrashBoundary>{areFontsReady && <SessionGate />}</CrashBoundary>
                      </UndoProvider>
                    </ConfirmProvider>
                  </SnackbarProvider>
                </FormatProvider>
              </TodayProvider>
            </SessionProvider>
          </ThemeScope>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
