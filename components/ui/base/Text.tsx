import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { twMerge } from 'tailwind-merge';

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
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const isLarge = variant === 'figure' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : 2}
      className={twMerge(VARIANT_CLASSES[variant], TEXT_CLASSES[color], className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
