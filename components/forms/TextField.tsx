import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Field, type FieldProps } from './Field';

import { Icon, type IconName } from '~/components/ui';
import { useColors } from '~/hooks/useColors';
import { useHasLargeText } from '~/hooks/useHasLargeText';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  icon?: IconName;
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
  onChange(value: string): void;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  inputRef,
  onChange,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={twMerge(
          'flex-row items-center gap-2.5 rounded-xl border border-border pl-3.5 pr-1',
          // The accent is too close to the error colour.
          isFocused && 'border-text',
          !!error && 'border-negative'
        )}>
        {icon && !hasLargeText && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          // Android takes the cursor and a translucent highlight from its theme's accent colour.
          selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
          // The default blurs the input, which closes the keyboard before the next field opens it.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={twMerge(
            'min-w-0 flex-1 pl-0 pr-2 font-normal text-[16px] text-text outline-none',
            inputProps.multiline ? 'my-3 max-h-40 min-h-20 py-0' : 'min-h-[50px] py-3',
            className
          )}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
