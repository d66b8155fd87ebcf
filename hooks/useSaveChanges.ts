import { useSessionContext } from '~/contexts/SessionContext';
import type { RecordActions } from '~/services/session/recordActions';

/** The function stores all changes or none, and rejects when the device's storage fails. */
export function useSaveChanges(): RecordActions['saveChanges'] {
  return useSessionContext().recordActions.saveChanges;
}
