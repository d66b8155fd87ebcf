import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import { Touchable } from '~/components/ui/base/Touchable';
import { useColors } from '~/hooks/useColors';
import { useHasLargeText } from '~/hooks/useHasLargeText';

const VARIANTS = {
  filled: { className: 'bg-accent', color: 'on-accent' },
  outlined: { className: 'border border-border', color: 'text' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  destructive: { className: 'bg-negative-tint', color: 'negative' },
  text: { className: 'min-h-11 px-2 py-2', color: 'accent' },
} as const;

/** A translucent accent is muddy in the dark scheme, so a disabled filled button is neutral. */
const DISABLED_FILLED_VARIANT = { className: 'bg-border opacity-100', color: 'muted' } as const;

interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isCompact,
  isBusy,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { className: variantClassName, color } =
    props.disabled && variant === 'filled' ? DISABLED_FILLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      className={twMerge(
        'flex-row items-center gap-2 rounded-2xl',
        isCompact ? 'px-4 py-2' : 'min-h-[52px] px-5 py-3',
        variantClassName,
        className
      )}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isBusy && !hasLargeText && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={1.6}
        className={twMerge(
          'shrink text-center',
          (isCompact || variant === 'text') && 'text-[15px] leading-[22px]'
        )}>
        {label}
      </Text>
    </Touchable>
  );
}
