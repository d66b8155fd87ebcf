import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { ReminderField } from './ReminderField';

import { NoteField } from '~/components/editors/NoteField';
import { DateRangeField, FormScreen, TextField, TimeField } from '~/components/forms';
import { ListGroup, SwitchRow } from '~/components/ui';
import { eventFormSchema, toEventFormValues } from '~/domain/calendar/events';
import { createDeletion } from '~/domain/recordChanges';
import { useEditor } from '~/hooks/forms/useEditor';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useTimeZone } from '~/hooks/useTimeZone';
import { t } from '~/locales';
import { getTimeZoneCity } from '~/locales/timeZoneText';
import type { RecordDraft } from '~/types/records';

interface EventFormProps {
  event: RecordDraft<'event'>;
  isNew?: boolean;
  isDeletedElsewhere?: boolean;
}

export function EventForm({ event, isNew, isDeletedElsewhere }: EventFormProps): ReactElement {
  const timeZone = useTimeZone();
  const { locale } = useFormat();
  const saveChanges = useSaveChanges();
  const saveWithUndo = useSaveWithUndo();
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    values: toEventFormValues(event),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState, handleSubmit } = form;
  const editor = useEditor({ isDirty: formState.isDirty });
  const title = useField(control, 'title');
  const startDate = useField(control, 'startDate');
  const endDate = useField(control, 'endDate');
  const allDay = useField(control, 'allDay');
  const time = useField(control, 'time');
  const reminderOffset = useField(control, 'reminderOffsetMin');

  const saveEvent = handleSubmit((fields) =>
    editor.commit(() =>
      saveChanges([{ recordType: 'event', record: { id: event.id, deleted: false, ...fields } }])
    )
  );

  function deleteEvent(): Promise<void> {
    return editor.commit(() => saveWithUndo([createDeletion('event', event)], t('events.deleted')));
  }

  return (
    <FormScreen
      title={isNew ? t('events.addTitle') : t('events.editTitle')}
      editor={editor}
      saveLabel={t('events.save')}
      deleteLabel={t('events.delete')}
      isDeletedElsewhere={isDeletedElsewhere}
      onSave={saveEvent}
      onDelete={isNew ? undefined : deleteEvent}>
      <TextField
        label={t('events.title')}
        placeholder={t('events.titlePlaceholder')}
        autoComplete="off"
        returnKeyType="done"
        {...title}
      />
      <DateRangeField
        startLabel={t('events.firstDay')}
        endLabel={t('events.lastDay')}
        start={startDate}
        end={endDate}
        keepsLength
      />
      <ListGroup>
        <SwitchRow label={t('events.allDay')} value={allDay.value} onChange={allDay.onChange} />
      </ListGroup>
      {!allDay.value && (
        <TimeField
          label={t('events.time')}
          hint={
            timeZone === locale.timeZone
              ? undefined
              : t('events.timeZoneHint', { city: getTimeZoneCity(timeZone) })
          }
          value={time.value}
          onChange={time.onChange}
        />
      )}
      <ReminderField
        timing={{
          startDate: startDate.value,
          time: allDay.value ? null : time.value,
          reminderOffsetMin: reminderOffset.value,
        }}
        storedOffsetMin={event.reminderOffsetMin}
        onChange={reminderOffset.onChange}
      />
      <FormProvider {...form}>
        <NoteField placeholder={t('events.notePlaceholder')} />
      </FormProvider>
    </FormScreen>
  );
}
