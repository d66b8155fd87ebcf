import type { ReactElement } from 'react';

import { EventForm } from '~/components/events/EventForm';
import { toIsoDate } from '~/domain/dates';
import { usePrefill } from '~/hooks/editors/usePrefill';
import { useServices } from '~/hooks/useServices';

export default function AddEventScreen(): ReactElement {
  const { createId } = useServices();
  const event = usePrefill(({ today }, { startDate = toIsoDate(today), endDate = startDate }) => ({
    id: createId(),
    deleted: false,
    title: '',
    startDate,
    endDate,
    allDay: true,
    time: null,
    reminderOffsetMin: null,
    note: '',
  }));
  return <EventForm event={event} isNew />;
}
