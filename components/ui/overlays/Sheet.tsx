import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '~/components/ui/base/Text';
import { ThemeScope } from '~/components/ui/base/ThemeScope';
import { IconButton } from '~/components/ui/controls/IconButton';
import { GUTTER, LIMITED_FONT_SCALE } from '~/constants/theme';
import { useColors } from '~/hooks/useColors';
import type { SheetController } from '~/hooks/useSheet';
import { t } from '~/locales';

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER, gap: 12 };

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  /** False when the children bring their own virtualised list. */
  isScrollable?: boolean;
  /** Called however the sheet was closed. */
  onClose?(): void;
}

export function Sheet({
  controller: { sheetRef, handleClose, close },
  title,
  isScrollable = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();

  // A swipe down calls the `onClose` that ActionSheet received in its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  // A sheet is a native modal, so it would cover a screen that a link or a reminder opens.
  useEffect(() => {
    if (!isFocused && sheetRef.current?.isOpen()) {
      close();
    }
  }, [isFocused, sheetRef, close]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      animated={!isMotionReduced}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.5}
      backdropProps={{ accessible: false, focusable: false }}
      onClose={() => {
        onCloseRef.current?.();
        handleClose();
      }}
      indicatorStyle={{ backgroundColor: colors.border, width: 40, height: 5, marginTop: 8 }}
      containerStyle={{
        backgroundColor: colors.background,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
      }}>
      <ThemeScope className="shrink" onAccessibilityEscape={() => close()}>
        <View className="flex-row items-center gap-3 pb-1 pl-6 pr-3">
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className="flex-1 font-bold text-[20px] leading-[26px]">
            {title}
          </Text>
          <IconButton
            icon="close"
            variant="muted"
            label={t('common.close')}
            onPress={() => close()}
          />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </ThemeScope>
    </ActionSheet>
  );
}
