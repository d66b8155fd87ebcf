import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useConfirm } from '~/hooks/useConfirm';
import { useGoBack } from '~/hooks/useGoBack';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';

export interface Editor {
  status: 'editing' | 'saving' | 'failed' | 'saved';
  /** Runs `write` unless one is running or has succeeded, then leaves the screen. */
  commit(write: () => Promise<unknown>): Promise<void>;
}

interface EditorOptions {
  isDirty: boolean;
  /** Replaces the return to the previous screen after a successful write. */
  onSaved?(): void;
}

/** The life cycle of a form screen: one write at a time, and a prompt before edits are discarded. */
export function useEditor({ isDirty, onSaved }: EditorOptions): Editor {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const [status, setStatus] = useState<Editor['status']>('editing');
  // State updates are not visible to a second tap in the same frame.
  const isLockedRef = useRef(false);

  // The previous screen's snackbar would cover this form's live result.
  useEffect(() => showSnackbar(null), [showSnackbar]);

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

  const leaveScreen = useEffectEvent(onSaved ?? goBack);
  useEffect(() => {
    if (status === 'saved') {
      leaveScreen();
    }
  }, [status]);

  async function commit(write: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setStatus('saving');
    try {
      await write();
      haptics.signalSuccess();
      setStatus('saved');
    } catch {
      isLockedRef.current = false;
      setStatus('failed');
    }
  }

  return { status, commit };
}
