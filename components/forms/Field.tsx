import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { useAnnouncement } from '~/hooks/useAnnouncement';

export interface FieldProps {
  label?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  maxErrorFontScale = 2,
  children,
}: PropsWithChildren<FieldProps & { maxErrorFontScale?: number }>): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {!!label && (
        <Text variant="label" color="muted" className="mt-1">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={17} color="negative" />
          <Text
            variant="label"
            color="negative"
            maxFontSizeMultiplier={maxErrorFontScale}
            className="min-w-0 flex-1 font-medium">
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
