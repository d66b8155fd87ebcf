import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BandStrip } from '~/components/planning/BandStrip';
import { ListGroup, ListRow, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { getEntryKind } from '~/domain/planning/dayEntries';
import type { EntryChange, MovePreview } from '~/domain/planning/previewMove';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { describeEntry } from '~/locales/entryText';

const MAX_LISTED_CHANGE_COUNT = 4;

/** The trip and its time off before and after the move, and the entries that change. */
export function MoveChanges({ preview }: { preview: MovePreview }): ReactElement {
  const unlistedCount = preview.entryChanges.length - MAX_LISTED_CHANGE_COUNT;
  return (
    <>
      {(['before', 'after'] as const).map((side) => (
        <View key={side} className="gap-1.5">
          <Text aria-hidden variant="label" color="muted">
            {t(`planning.move.${side}`)}
          </Text>
          <BandStrip
            label={t(`planning.move.${side}`)}
            range={preview.range}
            bands={preview[side].bands}
            isClipped
          />
        </View>
      ))}
      <ListGroup title={t('planning.move.changes')}>
        {preview.entryChanges.slice(0, MAX_LISTED_CHANGE_COUNT).map((change) => (
          <EntryChangeRow key={change.entry.record.id} change={change} />
        ))}
        {unlistedCount > 0 && (
          <Text variant="caption" color="muted" className="py-3 text-center">
            {t('planning.move.moreChanges', { count: unlistedCount })}
          </Text>
        )}
      </ListGroup>
    </>
  );
}

function EntryChangeRow({ change }: { change: EntryChange }): ReactElement {
  const format = useFormat();
  const { entry, action, previousRange } = change;
  const captionKey = action === 'remove' && entry.record.note !== '' ? 'removeWithNote' : action;
  return (
    <ListRow
      {...ENTRY_STYLES[getEntryKind(entry)]}
      label={describeEntry(entry, format)}
      caption={t(`planning.move.actions.${captionKey}`, {
        range: format.formatDayRange(previousRange),
      })}
    />
  );
}
