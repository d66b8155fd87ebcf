import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { Amount } from '~/domain/amounts';
import { getEntryKind, isHomeLeave } from '~/domain/planning/dayEntries';
import type { RoomEffect } from '~/domain/planning/makeRoom';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { describeEntry } from '~/locales/entryText';

interface ClashNoticeProps {
  /** Must not be empty. */
  effects: RoomEffect[];
  netDaysOffChange: Amount;
  onMakeRoom(): void;
}

/** Names the clashing entries, and shows what making room would leave of each. */
export function ClashNotice({
  effects,
  netDaysOffChange,
  onMakeRoom,
}: ClashNoticeProps): ReactElement {
  const { formatChange } = useFormat();
  const action = effects.length === 1 ? effects[0]!.action : 'many';
  // Putting a vacation or a course into home leave is routine, not a mistake.
  const tone = effects.every(({ entry }) => isHomeLeave(entry)) ? 'accent' : 'negative';
  const message =
    netDaysOffChange === 0
      ? t('editors.clash.message')
      : t('editors.clash.messageWithChange', { amount: formatChange(netDaysOffChange) });
  return (
    <Banner tone={tone} title={t('editors.clash.heading')} message={message}>
      <View className="rounded-xl bg-background px-3 pb-3">
        {effects.map((effect) => (
          <RoomEffectRow key={effect.entry.record.id} effect={effect} />
        ))}
        <Button isCompact label={t(`editors.clash.actions.${action}`)} onPress={onMakeRoom} />
      </View>
    </Banner>
  );
}

function RoomEffectRow({ effect }: { effect: RoomEffect }): ReactElement {
  const format = useFormat();
  const { entry, action, remainingRanges } = effect;
  const [first, second] = remainingRanges.map(format.formatDayRange);
  const outcome = action === 'remove' && entry.record.note !== '' ? 'removeWithNote' : action;
  return (
    <ListRow
      {...ENTRY_STYLES[getEntryKind(entry)]}
      label={describeEntry(entry, format)}
      caption={t(`editors.clash.effects.${outcome}`, { first, second })}
    />
  );
}
