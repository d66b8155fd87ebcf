import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '~/components/ui/base/Text';
import { LIMITED_FONT_SCALE, type TextColor } from '~/constants/theme';

export interface FigureProps {
  label: string;
  value: string;
  color?: TextColor;
}

const MAX_FULL_SIZE_LENGTH = 7;

export function isLongValue(value: string): boolean {
  return value.length > MAX_FULL_SIZE_LENGTH;
}

interface FigureLayoutProps {
  isCompact?: boolean;
  isTrailing?: boolean;
  className?: string;
}

/** A labelled figure that screen readers announce as one element. */
export function Figure({
  label,
  value,
  color,
  isCompact = isLongValue(value),
  isTrailing,
  className,
}: FigureProps & FigureLayoutProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={twMerge(isTrailing ? 'ml-auto shrink items-end' : 'max-w-[55%]', className)}>
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className={isTrailing ? 'text-right font-semibold' : 'font-semibold'}>
        {label}
      </Text>
      <Text
        variant="figure"
        color={color}
        // Already twice the body size. Two scaled figures do not fit side by side at 320 pt.
        maxFontSizeMultiplier={1}
        className={isCompact ? 'text-[22px] leading-[36px]' : undefined}>
        {value}
      </Text>
    </View>
  );
}
