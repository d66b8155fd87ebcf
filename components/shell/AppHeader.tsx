import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '~/components/ui';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { useIsNarrow } from '~/hooks/useIsNarrow';
import { t } from '~/locales';

/** The logo on the left, and its children on the right. The name yields its width to them. */
export function AppHeader({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  return (
    <View className="bg-background px-6" style={{ paddingTop: top }}>
      <View className="min-h-[60px] flex-row items-center gap-2">
        <Logo size={30} />
        {!isNarrow && !hasLargeText && (
          <Text
            variant="heading"
            maxFontSizeMultiplier={1}
            className="font-bold text-[19px] leading-[24px]">
            {t('common.appName')}
          </Text>
        )}
        <View className="ml-auto shrink">{children}</View>
      </View>
    </View>
  );
}
