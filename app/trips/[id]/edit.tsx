import type { ReactElement } from 'react';

import { TripForm } from '~/components/editors/forms/TripForm';
import { EditedRecord } from '~/components/forms';
import { getEntryFields } from '~/domain/editing/schemas';
import { useAccount } from '~/hooks/useAccount';

export default function EditTripScreen(): ReactElement {
  const { trips } = useAccount();
  return (
    <EditedRecord records={trips}>
      {(trip, isDeleted) => (
        <TripForm record={trip} fields={getEntryFields(trip)} isDeleted={isDeleted} />
      )}
    </EditedRecord>
  );
}
