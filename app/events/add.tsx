import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EventForm } from '~/components/events/EventForm';
import { toIsoDate } from '~/domain/dates';
import { dateSchema } from '~/domain/input';
import { useServices } from '~/hooks/useServices';
import { useToday } from '~/hooks/useToday';
import type { RecordDraft } from '~/types/records';

export default function AddEventScreen(): ReactElement {
  const params = useLocalSearchParams();
  const today = useToday();
  const { createId } = useServices();
  const [event] = useState((): RecordDraft<'event'> => {
    const startDate = dateSchema.catch(toIsoDate(today)).parse(params.startDate);
    const endDate = dateSchema.catch(startDate).parse(params.endDate);
    return {
      id: createId(),
      deleted: false,
      title: '',
      startDate,
      endDate,
      allDay: true,
      time: null,
      reminderOffsetMin: null,
      note: '',
    };
  });
  return <EventForm event={event} isNew />;
}
