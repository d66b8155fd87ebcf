import type { ReactElement } from 'react';

import { CashOutRiskNotice } from '~/components/cashOut/CashOutRiskNotice';
import { SafeCashOutCard } from '~/components/cashOut/SafeCashOutCard';
import { EntryScreen } from '~/components/editors/EntryScreen';
import { NoteField } from '~/components/editors/NoteField';
import { OpeningNotice } from '~/components/editors/OpeningNotice';
import { DateField, NumberField } from '~/components/forms';
import { Button } from '~/components/ui';
import { toDayNumber } from '~/domain/dates';
import { useCashOutEditor } from '~/hooks/editors/useCashOutEditor';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { useField } from '~/hooks/forms/useField';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

export function CashOutForm(source: EntrySource<'cashOut'>): ReactElement {
  const { formatExact } = useFormat();
  const cashOutEditor = useCashOutEditor(source);
  const { form, safe, hasUnloggedDays, preview, risk, isAcknowledged } = cashOutEditor;
  const days = useField(form.control, 'days');
  const date = useField(form.control, 'date');
  const isBlocked = risk?.type === 'excess' && !isAcknowledged;
  const hasSafeAmount = safe.amount > 0;

  const fillButton = hasSafeAmount && (
    <Button
      isCompact
      variant="tinted"
      className="bg-background"
      label={t('editors.cashOut.useAll')}
      onPress={() => days.onChange(formatExact(safe.amount))}
    />
  );

  return (
    <EntryScreen
      entryEditor={cashOutEditor}
      preview={preview}
      effect="uses"
      balance="daysOff"
      blockedReason={isBlocked ? t('editors.cashOut.acknowledgeRequired') : undefined}>
      <SafeCashOutCard
        safe={safe}
        day={toDayNumber(date.value)}
        action={fillButton}
        caveat={hasSafeAmount && hasUnloggedDays ? t('editors.cashOut.unloggedDays') : undefined}
      />
      <NumberField
        {...days}
        label={t('editors.cashOut.days')}
        hint={t('editors.cashOut.daysHint')}
        unit={t('editors.dayUnit_other')}
        placeholder={formatExact(0)}
      />
      <CashOutRiskNotice cashOutEditor={cashOutEditor} />
      <DateField {...date} label={t('editors.date')} />
      <OpeningNotice preview={preview} />
      <NoteField placeholder={t('editors.cashOut.notePlaceholder')} />
    </EntryScreen>
  );
}
