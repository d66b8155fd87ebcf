import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ClashNotice } from './ClashNotice';
import { type LengthOptions, RangeFields } from './RangeFields';

import { EntryScreen, type ResultLabels } from '~/components/editors/EntryScreen';
import { NoteField } from '~/components/editors/NoteField';
import { OpeningNotice } from '~/components/editors/OpeningNotice';
import { Banner } from '~/components/ui';
import type { RangeRecordType } from '~/domain/editing/schemas';
import type { BalanceKind, DatedBalance } from '~/domain/ledger';
import type { RoomEffect } from '~/domain/planning/makeRoom';
import type { RangeEditor } from '~/hooks/editors/useRangeEditor';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { describeClash, getBalanceLabel } from '~/locales/entryText';
import type { Formatter } from '~/services/locale/formatter';

interface RangeScreenProps<Type extends RangeRecordType>
  extends PropsWithChildren, ResultLabels, LengthOptions {
  rangeEditor: RangeEditor<Type>;
  /** Shown above the dates. The children follow the dates. */
  kindControl?: ReactNode;
  /** Shown below the note. */
  link?: ReactNode;
}

/** The layout that the trip, leave and activity editors share. */
export function RangeScreen<Type extends RangeRecordType>({
  rangeEditor,
  effect,
  balance,
  presetDayCounts,
  lastDayCount,
  kindControl,
  link,
  children,
}: RangeScreenProps<Type>): ReactElement {
  const format = useFormat();
  const { preview, isNew, getLiveError, makeRoomAndSave } = rangeEditor;
  const recordType: RangeRecordType = rangeEditor.recordType;
  const entry = preview?.entry ?? null;
  const roomEffects = preview?.roomEffects ?? [];

  return (
    <EntryScreen
      entryEditor={rangeEditor}
      preview={entry}
      effect={effect}
      balance={balance}
      blockedReason={preview ? describeClashes(roomEffects, format) : t('editors.checkDates')}>
      {kindControl}
      <RangeFields
        recordType={recordType}
        keepsLength={isNew}
        startError={getLiveError('startDate')}
        endError={getLiveError('endDate')}
        presetDayCounts={presetDayCounts}
        lastDayCount={lastDayCount}
      />
      {preview && roomEffects.length > 0 && (
        <ClashNotice
          effects={roomEffects}
          netDaysOffChange={preview.netDaysOffChange}
          onMakeRoom={makeRoomAndSave}
        />
      )}
      {children}
      {entry?.negativeClose && entry.change < 0 && (
        <NegativeCloseWarning balance={balance} close={entry.negativeClose} />
      )}
      <OpeningNotice preview={entry} />
      <NoteField placeholder={t(`editors.${recordType}.notePlaceholder`)} />
      {link}
    </EntryScreen>
  );
}

function describeClashes(effects: RoomEffect[], format: Formatter): string | undefined {
  if (effects.length > 1) {
    return t('editors.clash.manyTitle', { count: effects.length });
  }
  return effects[0] && describeClash(effects[0].entry, format);
}

function NegativeCloseWarning({
  balance,
  close,
}: {
  balance: BalanceKind;
  close: DatedBalance;
}): ReactElement {
  const { formatAmount, formatDate } = useFormat();
  const warning = t('editors.negative.atClose', {
    balance: getBalanceLabel(balance),
    amount: formatAmount(close.balance),
    date: formatDate(close.day),
  });
  return (
    <Banner
      tone="warning"
      title={t('editors.negative.title')}
      message={t('editors.negative.canSave', { warning })}
    />
  );
}
