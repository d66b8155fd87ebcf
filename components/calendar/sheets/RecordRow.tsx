import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinDetails, type ItemDescription } from '~/components/calendar/agenda/describeAgendaItem';
import { Icon, IconButton, ListRow } from '~/components/ui';
import { getEditRoute, type EditableType } from '~/constants/routes';
import { createDeletion } from '~/domain/recordChanges';
import { useIsNarrow } from '~/hooks/useIsNarrow';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import type { SheetController } from '~/hooks/useSheet';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';
import type { RecordByType } from '~/types/records';

interface RecordRowProps extends ItemDescription {
  sheet: SheetController;
  recordType: EditableType;
  record: RecordByType[EditableType];
}

/** A row of the Day sheet that opens the record's editor, with a button that deletes it. */
export function RecordRow({
  sheet,
  recordType,
  record,
  details,
  ...description
}: RecordRowProps): ReactElement {
  const router = useRouter();
  const saveWithUndo = useSaveWithUndo();
  const showSnackbar = useSnackbar();
  const isNarrow = useIsNarrow();
  const name = description.label;
  const caption = joinDetails([...details, 'note' in record && record.note]);

  async function deleteRecord(): Promise<void> {
    const message =
      recordType === 'event' ? t('events.deleted') : t(`editors.${recordType}.deleted`);
    try {
      await saveWithUndo([createDeletion(recordType, record)], message);
    } catch {
      showSnackbar({ message: t('calendar.day.deleteFailed') });
    }
  }

  return (
    <View className="-mr-2.5 flex-row items-center">
      <View className="flex-1">
        <ListRow
          {...description}
          caption={caption}
          maxLineCount={3}
          trailing={isNarrow ? null : <Icon name="pencil-outline" size={20} color="muted" />}
          aria-label={`${t('calendar.day.edit', { name })}, ${caption}`}
          onPress={() => sheet.close(() => router.push(getEditRoute(recordType, record.id)))}
        />
      </View>
      {/* The sheet would cover the snackbar that offers Undo. */}
      <IconButton
        icon="trash-can-outline"
        variant="muted"
        label={t('calendar.day.delete', { name })}
        onPress={() => sheet.close(deleteRecord)}
      />
    </View>
  );
}
