import type { ReactElement } from 'react';

import { Banner, Button } from '~/components/ui';
import type { Request } from '~/hooks/auth/useRequest';
import { describeServiceError } from '~/locales/serviceErrorText';

interface SubmitButtonProps {
  label: string;
  request: Request;
  variant?: 'filled' | 'outlined';
  onPress(): void;
}

/** A button that shows the progress of `request`, and its error above. */
export function SubmitButton({ request, ...props }: SubmitButtonProps): ReactElement {
  return (
    <>
      {request.errorCode && (
        <Banner tone="negative" message={describeServiceError(request.errorCode)} />
      )}
      <Button isBusy={request.isBusy} className={props.variant ? undefined : 'mt-2'} {...props} />
    </>
  );
}
