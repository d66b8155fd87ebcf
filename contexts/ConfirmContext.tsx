import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';

import { type Confirmation, ConfirmDialog } from '~/components/ui/overlays/ConfirmDialog';

export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface OpenConfirmation {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<OpenConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setRequest({ confirmation, resolve })),
    []
  );

  function handleAnswer(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.confirmation} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
