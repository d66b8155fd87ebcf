import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '~/components/ui/base/Text';
import { ThemeScope } from '~/components/ui/base/ThemeScope';
import { LIMITED_FONT_SCALE } from '~/constants/theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  /** Narrows the margins, for content with a fixed width. */
  isWide?: boolean;
  /** The buttons. They stay in view while the children scroll. */
  actions: ReactNode;
  /** Called by a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
}

/** A centred card above the screen. It is open for as long as it is mounted. */
export function Dialog({ title, isWide, actions, onDismiss, children }: DialogProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}>
      <ThemeScope
        className={twMerge('flex-1 items-center justify-center py-16', isWide ? 'px-2' : 'px-6')}
        onAccessibilityEscape={onDismiss}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          className="absolute inset-0 bg-black/50"
        />
        <View className="max-h-full w-full max-w-sm rounded-3xl border border-border bg-background">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-6 pt-6">
            <Text role="heading" variant="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View className="gap-2 px-6 pb-6 pt-5">{actions}</View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
