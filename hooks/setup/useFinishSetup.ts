import { type Href, useRouter } from 'expo-router';
import noop from 'lodash/noop';

import { createProfile, type SetupValues } from '~/domain/profile/setupInput';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useServices } from '~/hooks/useServices';

export interface SetupCompletion {
  status: Editor['status'];
  /** Saves the profile, which makes the root layout show Home. `nextRoute` opens above Home. */
  finishSetup(values: SetupValues, nextRoute?: Href): void;
}

export function useFinishSetup(): SetupCompletion {
  const { clock } = useServices();
  const router = useRouter();
  const saveChanges = useSaveChanges();
  const { status, commit } = useEditor({ isDirty: false, onSaved: noop });

  // The write unmounts Setup, so the navigation follows it here and not in `onSaved`.
  function finishSetup(values: SetupValues, nextRoute?: Href): void {
    void commit(async () => {
      await saveChanges([{ recordType: 'profile', record: createProfile(values, clock.now()) }]);
      if (nextRoute) {
        router.push(nextRoute);
      }
    });
  }

  return { status, finishSetup };
}
