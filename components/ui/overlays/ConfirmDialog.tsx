import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Text } from '~/components/ui/base/Text';
import { ThemeScope } from '~/components/ui/base/ThemeScope';
import { Button } from '~/components/ui/controls/Button';
import { t } from '~/locales';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}>
      <ThemeScope className="flex-1 items-center justify-center bg-black/50 px-6 py-12">
        <View className="max-h-full w-full max-w-sm rounded-3xl border border-border bg-background">
          <ScrollView contentContainerClassName="gap-2 p-6">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
            <Button
              className="mt-4"
              variant={isDestructive ? 'destructive' : 'filled'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button variant="outlined" label={cancelLabel} onPress={() => onAnswer(false)} />
          </ScrollView>
        </View>
      </ThemeScope>
    </Modal>
  );
}
