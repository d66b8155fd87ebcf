import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

/** Draws text at exactly `maxFontSizeMultiplier` times its size, whatever the system's scale is. */
export function FixedScaleText({
  maxFontSizeMultiplier: scale,
  style,
  ...props
}: TextProps & { maxFontSizeMultiplier: number }): ReactElement {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return <Text allowFontScaling={false} style={[style, scaledStyle]} {...props} />;
}

cssInterop(FixedScaleText, { className: 'style' });
