import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';

import { canUndoChanges, createUndoChanges } from '~/domain/undo';
import { useOptionalAccount } from '~/hooks/useAccount';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';
import type { RecordChange } from '~/types/records';

/** Saves `changes`, then shows `message` with an Undo button. Rejects when the write fails. */
export type SaveWithUndo = (changes: RecordChange[], message: string) => Promise<void>;

export const UndoContext = createContext<SaveWithUndo | null>(null);

// A provider, because Undo is pressed after the screen that made the change has closed.
export function UndoProvider({ children }: PropsWithChildren): ReactElement {
  const account = useOptionalAccount();
  const saveChanges = useSaveChanges();
  const showSnackbar = useSnackbar();
  const accountRef = useRef(account);
  useLayoutEffect(() => {
    accountRef.current = account;
  }, [account]);

  // One user's Undo must not remain on screen for the next user.
  const hasAccount = account !== null;
  useEffect(() => (hasAccount ? () => showSnackbar(null) : undefined), [hasAccount, showSnackbar]);

  const saveWithUndo = useCallback<SaveWithUndo>(
    async (changes, message) => {
      if (!accountRef.current) {
        throw new Error('saveWithUndo requires an account with a profile.');
      }
      const before = accountRef.current;
      const inverseChanges = createUndoChanges(before, changes);
      const action = { label: t('common.undo'), onPress: undoChanges };

      async function undoChanges(): Promise<void> {
        if (!accountRef.current || !canUndoChanges(before, accountRef.current, changes)) {
          showSnackbar({ message: t('common.undoOutdated') });
          return;
        }
        try {
          await saveChanges(inverseChanges);
          showSnackbar({ message: t('common.undone') });
        } catch {
          showSnackbar({ message: t('common.undoFailed'), action });
        }
      }

      await saveChanges(changes);
      showSnackbar(inverseChanges.length > 0 ? { message, action } : { message });
    },
    [saveChanges, showSnackbar]
  );

  return <UndoContext value={saveWithUndo}>{children}</UndoContext>;
}
