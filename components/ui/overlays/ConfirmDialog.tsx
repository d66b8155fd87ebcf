import type { ReactElement } from 'react';

import { Dialog } from './Dialog';

import { Text } from '~/components/ui/base/Text';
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
  const actions = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button variant="outlined" label={cancelLabel} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={() => onAnswer(false)}>
      <Text color="muted">{message}</Text>
    </Dialog>
  );
}
