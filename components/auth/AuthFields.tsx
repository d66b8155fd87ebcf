import { type ReactElement, useState } from 'react';

import { TextField, type TextFieldProps } from '~/components/forms/TextField';
import { IconButton } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { t } from '~/locales';

type AuthFieldProps = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(props: AuthFieldProps): ReactElement {
  return (
    <TextField
      label={t('auth.email')}
      icon="email-outline"
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: AuthFieldProps & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      icon="lock-outline"
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="muted"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField(props: AuthFieldProps): ReactElement {
  return (
    <TextField
      label={t('auth.code')}
      icon="key-outline"
      placeholder={t('auth.codePlaceholder')}
      hint={t('auth.codeHint')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      className="font-semibold tracking-[1px]"
      {...props}
    />
  );
}
