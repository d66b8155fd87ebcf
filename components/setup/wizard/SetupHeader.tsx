import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { Icon, Logo, Text, Touchable } from '~/components/ui';
import { useSignOut } from '~/hooks/settings/useSignOut';
import { t } from '~/locales';

const HEADER_FONT_SCALE = 1.2;

interface SetupHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

export function SetupHeader({ stepIndex, stepCount, onBack }: SetupHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const confirmSignOut = useSignOut(t('setup.signOut.message'));
  const progressText = t('setup.progress', { step: stepIndex + 1, stepCount });

  return (
    <View className="px-6 pb-2" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center">
        <View className="flex-1 items-start">
          {stepIndex === 0 ? (
            <Logo />
          ) : (
            <Touchable
              aria-label={t('common.back')}
              onPress={onBack}
              className="-ml-3 items-center">
              <Icon name="arrow-left" size={24} />
            </Touchable>
          )}
        </View>
        <Text aria-hidden variant="label" color="muted" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {progressText}
        </Text>
        <View className="flex-1 items-end">
          <Touchable onPress={confirmSignOut}>
            <Text variant="row" color="muted" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
              {t('setup.signOut.label')}
            </Text>
          </Touchable>
        </View>
      </View>
      <View accessible role="progressbar" aria-label={progressText} className="flex-row gap-1.5">
        {range(stepCount).map((index) => (
          <View
            key={index}
            className={twMerge(
              'h-1.5 flex-1 rounded-full',
              index <= stepIndex ? 'bg-accent' : 'bg-border'
            )}
          />
        ))}
      </View>
    </View>
  );
}
