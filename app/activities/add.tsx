import type { ReactElement } from 'react';

import { ActivityForm } from '~/components/editors/forms/ActivityForm';
import { suggestActivity } from '~/domain/editing/suggestions';
import { usePrefill } from '~/hooks/editors/usePrefill';

export default function AddActivityScreen(): ReactElement {
  return <ActivityForm {...usePrefill(suggestActivity)} />;
}
