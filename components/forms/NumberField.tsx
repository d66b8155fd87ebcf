import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

import { IconButton, Text } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { t } from '~/locales';

interface NumberFieldProps extends Omit<TextFieldProps, 'trailing'> {
  unit?: string;
  /** Adds a ± button, because the iOS decimal keypad has no minus key. */
  isSigned?: boolean;
  isInteger?: boolean;
}

function toggleSign(text: string): string {
  const unsignedText = text.replace(/^\s*[-−+]?/, '');
  return /^\s*[-−]/.test(text) ? unsignedText : `−${unsignedText}`;
}

/** Holds the number as typed; a schema from `~/domain/input` parses it. */
export function NumberField({
  unit,
  isSigned,
  isInteger,
  ...props
}: NumberFieldProps): ReactElement {
  const trailing = (
    <>
      {!!unit && (
        <Text
          color="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className={isSigned ? 'pr-0' : 'pr-2.5'}>
          {unit}
        </Text>
      )}
      {isSigned && (
        <IconButton
          icon="plus-minus-variant"
          variant="plain"
          label={t('common.toggleSign', { label: props.label })}
          onPress={() => props.onChange(toggleSign(props.value))}
        />
      )}
    </>
  );
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      autoComplete="off"
      autoCorrect={false}
      className="font-medium"
      trailing={trailing}
      {...props}
    />
  );
}
