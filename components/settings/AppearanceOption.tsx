import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, RadioButton, Text } from '~/components/ui';
import { LIMITED_FONT_SCALE, type Palette, PALETTES } from '~/constants/theme';
import { t } from '~/locales';
import type { Appearance } from '~/services/appearance';

interface AppearanceOptionProps {
  appearance: Appearance;
  isSelected: boolean;
  onSelect(): void;
}

export function AppearanceOption({
  appearance,
  isSelected,
  onSelect,
}: AppearanceOptionProps): ReactElement {
  return (
    <RadioButton isSelected={isSelected} onSelect={onSelect} className="flex-1 items-center gap-2">
      <View
        className={twMerge(
          'w-full rounded-2xl border-2 p-[3px]',
          isSelected ? 'border-accent' : 'border-border'
        )}>
        <View className="aspect-[0.62] overflow-hidden rounded-[11px]">
          <HomeThumbnail palette={appearance === 'dark' ? PALETTES.dark : PALETTES.light} />
          {appearance === 'system' && (
            <View className="absolute inset-y-0 right-0 w-1/2 items-end overflow-hidden">
              <View className="w-[200%] flex-1">
                <HomeThumbnail palette={PALETTES.dark} />
              </View>
            </View>
          )}
        </View>
      </View>
      <Text variant="row" maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="text-center">
        {t(`settings.appearance.${appearance}.label`)}
      </Text>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'muted'}
      />
    </RadioButton>
  );
}

/** Takes colour values, because class names would follow the current theme. */
function HomeThumbnail({ palette }: { palette: Palette }): ReactElement {
  return (
    <View className="flex-1 gap-1.5 p-2" style={{ backgroundColor: palette.background }}>
      <View className="flex-row items-center gap-1">
        <View className="h-3 w-3 rounded" style={{ backgroundColor: palette.accent }} />
        <View className="h-1.5 w-1/2 rounded-full" style={{ backgroundColor: palette.text }} />
      </View>
      <View
        className="flex-[3] justify-end rounded-md p-1.5"
        style={{ backgroundColor: palette['onboard-tint'] }}>
        <View className="h-1 w-2/3 rounded-full" style={{ backgroundColor: palette.onboard }} />
      </View>
      <View className="flex-[2] flex-row gap-1.5">
        <View className="flex-1 rounded-md" style={{ backgroundColor: palette.border }} />
        <View className="flex-1 rounded-md" style={{ backgroundColor: palette.border }} />
      </View>
      <View
        className="flex-[2] items-end justify-center rounded-md px-1.5"
        style={{ backgroundColor: palette['accent-tint'] }}>
        <View className="h-2 w-1/3 rounded-full" style={{ backgroundColor: palette.accent }} />
      </View>
    </View>
  );
}
