import type { ReactElement } from 'react';

import { EventForm } from '~/components/events/EventForm';
import { EditedRecord } from '~/components/forms';
import { useAccount } from '~/hooks/useAccount';

export default function EditEventScreen(): ReactElement {
  return (
    <EditedRecord records={useAccount().events}>
      {(event, isDeleted) => <EventForm event={event} isDeletedElsewhere={isDeleted} />}
    </EditedRecord>
  );
}
