import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useGoBack } from '~/hooks/useGoBack';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';

export interface Editor {
  status: 'editing' | 'saving' | 'failed' | 'saved';
  /** FormScreen asks before it discards a dirty form. */
  isDirty: boolean;
  /** Runs `write` unless one is running or has succeeded, then leaves the screen. */
  commit(write: () => Promise<unknown>): Promise<void>;
}

interface EditorOptions {
  isDirty: boolean;
  /** Replaces the return to the previous screen after a successful write. */
  onSaved?(): void;
}

/** The life cycle of a form screen: one write at a time, then the return to the previous screen. */
export function useEditor({ isDirty, onSaved }: EditorOptions): Editor {
  const { haptics } = useServices();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const [status, setStatus] = useState<Editor['status']>('editing');
  // State updates are not visible to a second tap in the same frame.
  const isLockedRef = useRef(false);

  // The previous screen's snackbar would cover this form's live result.
  useEffect(() => showSnackbar(null), [showSnackbar]);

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

  return { status, isDirty, commit };
}
