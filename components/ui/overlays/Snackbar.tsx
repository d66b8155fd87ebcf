import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import { Touchable } from '~/components/ui/base/Touchable';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { t } from '~/locales';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 76;

const styles = StyleSheet.create({ container: { position: 'absolute', left: 16, right: 16 } });

export function Snackbar({
  message,
  action,
  onDismiss,
}: SnackbarContent & { onDismiss(): void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.container, { bottom: Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET }]}>
      <View className="flex-row items-center rounded-2xl bg-text py-1 pl-4 pr-1">
        <Text
          variant="row"
          color="background"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="flex-1 py-2 text-[14px] leading-[20px]">
          {message}
        </Text>
        {action && (
          <Touchable onPress={handleAction} className="px-3">
            <Text
              variant="strong"
              color="background"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              className="text-[15px] leading-[22px] underline">
              {action.label}
            </Text>
          </Touchable>
        )}
        <Touchable aria-label={t('common.dismiss')} onPress={onDismiss} className="items-center">
          <Icon name="close" size={18} color="background" />
        </Touchable>
      </View>
    </Animated.View>
  );
}
