import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A button with the minimum touch target and pressed feedback, and no other styling. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={twMerge(
        'min-h-11 min-w-11 justify-center active:opacity-60',
        disabled ? 'opacity-40' : 'opacity-100',
        className
      )}
      {...props}
    />
  );
}
