import { useRef, useState } from 'react';

import { getErrorCode, type ServiceErrorCode } from '~/services/serviceError';

export interface Request {
  isBusy: boolean;
  errorCode: ServiceErrorCode | null;
  /** Runs `action` unless one is running, and keeps the code of its failure. */
  send(action: () => Promise<unknown>): Promise<void>;
}

export function useRequest(): Request {
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<ServiceErrorCode | null>(null);
  // State updates are not visible to a second tap in the same frame.
  const isLockedRef = useRef(false);

  async function send(action: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsBusy(true);
    setErrorCode(null);
    try {
      await action();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    isLockedRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, errorCode, send };
}
