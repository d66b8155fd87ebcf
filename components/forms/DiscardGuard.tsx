import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { Editor } from '~/hooks/forms/useEditor';
import { useConfirm } from '~/hooks/useConfirm';
import { t } from '~/locales';

/**
 * Keeps the screen open during a save, and asks before edits are discarded. It is a component,
 * because `usePreventRemove` renders its caller again whenever its condition changes.
 */
export function DiscardGuard({ editor: { status, isDirty } }: { editor: Editor }): null {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(status === 'saving' || (isDirty && status !== 'saved'), async ({ data }) => {
    if (status === 'saving') {
      return;
    }
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return null;
}
