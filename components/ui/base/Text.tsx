import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FixedScaleText } from './FixedScaleText';

import { LIMITED_FONT_SCALE, TEXT_CLASSES, type TextColor } from '~/constants/theme';

const VARIANT_CLASSES = {
  figure: 'font-bold text-[30px] leading-[36px] tracking-[-0.6px]',
  title: 'font-bold text-[26px] leading-[32px] tracking-[-0.5px]',
  heading: 'font-semibold text-[18px] leading-[24px] tracking-[-0.2px]',
  strong: 'font-semibold text-[16px] leading-[22px]',
  row: 'font-medium text-[15px] leading-[21px]',
  body: 'font-normal text-[15px] leading-[22px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-normal text-[12px] leading-[17px]',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Gives every digit the same width, for columns of figures. */
  isTabular?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  maxFontSizeMultiplier = variant === 'figure' || variant === 'title' ? LIMITED_FONT_SCALE : 2,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  // Android limits the font size but not the line height, which would overflow grids and bars.
  const exceedsLimit =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  const Component = exceedsLimit ? FixedScaleText : NativeText;
  return (
    <Component
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={twMerge(VARIANT_CLASSES[variant], TEXT_CLASSES[color], className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
