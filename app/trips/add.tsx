import type { ReactElement } from 'react';

import { TripForm } from '~/components/editors/forms/TripForm';
import { suggestTrip } from '~/domain/editing/suggestions';
import { usePrefill } from '~/hooks/editors/usePrefill';

export default function AddTripScreen(): ReactElement {
  return <TripForm {...usePrefill(suggestTrip)} />;
}
