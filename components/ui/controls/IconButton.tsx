import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from '~/components/ui/base/Icon';
import { Touchable } from '~/components/ui/base/Touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'text' },
  background: { className: 'bg-background', color: 'text' },
  filled: { className: 'bg-accent', color: 'on-accent' },
  plain: { className: '', color: 'accent' },
  muted: { className: '', color: 'muted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge('h-11 w-11 items-center rounded-full', className)}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
