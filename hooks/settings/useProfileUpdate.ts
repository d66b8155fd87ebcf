import { createProfileEdit } from '~/domain/recordChanges';
import { useAccount } from '~/hooks/useAccount';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';
import type { RecordDraft } from '~/types/records';

/** Returns a function that saves fields of the Profile at once, for controls without a form. */
export function useProfileUpdate(): (fields: Partial<RecordDraft<'profile'>>) => void {
  const { profile } = useAccount();
  const saveChanges = useSaveChanges();
  const showSnackbar = useSnackbar();

  return (fields) => {
    saveChanges([createProfileEdit(profile, fields)]).catch(() =>
      showSnackbar({ message: t('settings.saveFailed') })
    );
  };
}
