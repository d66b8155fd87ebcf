import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useServices } from '~/hooks/useServices';
import { useSession } from '~/hooks/useSession';

/** Deletes the device's copies of exported files after a sign-out or an account deletion. */
export function useExportCleanup(): void {
  const { fileSharing } = useServices();
  const isSignedOut = useSession().status === 'signedOut';

  useEffect(() => {
    // A failed deletion is repeated at the next start without a session.
    if (isSignedOut) fileSharing.deleteTemporaryFiles().catch(noop);
  }, [isSignedOut, fileSharing]);
}
