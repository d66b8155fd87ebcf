import { useRef } from 'react';

import { createProfileEdit } from '~/domain/recordChanges';
import { useAccount } from '~/hooks/useAccount';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';
import type { RecordDraft } from '~/types/records';

type ProfileFields = Partial<RecordDraft<'profile'>>;

/** Returns a function that saves fields of the Profile at once, for controls without a form. */
export function useProfileUpdate(): (fields: ProfileFields) => Promise<void> {
  const { profile } = useAccount();
  const saveChanges = useSaveChanges();
  const showSnackbar = useSnackbar();
  // `profile` lacks a change until its write ends, and the next write must not revert it.
  const unwrittenFieldsRef = useRef<ProfileFields>({});

  return async (fields) => {
    const mergedFields = { ...unwrittenFieldsRef.current, ...fields };
    unwrittenFieldsRef.current = mergedFields;
    await saveChanges([createProfileEdit(profile, mergedFields)]).catch(() =>
      showSnackbar({ message: t('settings.saveFailed') })
    );
    if (unwrittenFieldsRef.current === mergedFields) {
      unwrittenFieldsRef.current = {};
    }
  };
}
