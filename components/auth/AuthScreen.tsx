import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardLayout } from '~/components/forms';
import { Logo, ScreenHeader, Text } from '~/components/ui';
import { t } from '~/locales';

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
}

export function AuthScreen({
  title,
  subtitle,
  hasBackButton = true,
  children,
}: AuthScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {hasBackButton ? <ScreenHeader /> : <View style={{ height: top + 16 }} />}
      <KeyboardLayout>
        <View className="flex-row items-center gap-3">
          <Logo size={48} />
          <Text variant="title" maxFontSizeMultiplier={1} className="text-[22px] leading-[28px]">
            {t('common.appName')}
          </Text>
        </View>
        <View className="mb-1 mt-3 gap-1.5">
          <Text role="heading" variant="figure">
            {title}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </View>
        {children}
      </KeyboardLayout>
    </View>
  );
}
