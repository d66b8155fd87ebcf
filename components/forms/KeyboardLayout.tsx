import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '~/constants/theme';

/** Leaves room for a field's error below the focused input. */
const INPUT_CLEARANCE = 44;

/** Scrolls the focused input above the keyboard, and keeps `footer` on top of the keyboard. */
export function KeyboardLayout({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // The iOS number pads have no key that closes them.
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{
          gap: 12,
          paddingHorizontal: GUTTER,
          paddingTop: 8,
          paddingBottom: GUTTER + (footer ? 0 : bottom),
        }}>
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="border-t border-border bg-background" style={{ paddingBottom: bottom }}>
            <View
              className="gap-3 px-6 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
