import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { Icon } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import { Touchable } from '~/components/ui/base/Touchable';
import { useGoBack } from '~/hooks/useGoBack';
import { t } from '~/locales';

interface ScreenHeaderProps {
  title?: string;
  /** Editors are cancelled; other screens go back. */
  dismissal?: 'back' | 'cancel';
}

export function ScreenHeader({ title, dismissal = 'back' }: ScreenHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View className="bg-background" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center px-3">
        <View
          className={twMerge(
            'flex-1 items-start',
            dismissal === 'cancel' ? 'min-w-[88px]' : 'min-w-12'
          )}>
          {dismissal === 'cancel' ? (
            <Touchable onPress={goBack} className="pl-3">
              <Text
                variant="row"
                color="accent"
                maxFontSizeMultiplier={1.2}
                className="text-[16px] leading-[22px]">
                {t('common.cancel')}
              </Text>
            </Touchable>
          ) : (
            <Touchable aria-label={t('common.back')} onPress={goBack} className="items-center">
              <Icon name="arrow-left" size={24} />
            </Touchable>
          )}
        </View>
        {!!title && (
          <Text
            role="heading"
            variant="strong"
            maxFontSizeMultiplier={1.15}
            className="shrink text-center font-bold text-[17px] leading-[22px]">
            {title}
          </Text>
        )}
        {/* Centres the title, and gives up its width before the title wraps. */}
        <View className="min-w-3 flex-1" />
      </View>
    </View>
  );
}
