import type { ReactElement } from 'react';

import { BelowZeroBanner } from './BelowZeroBanner';
import { CycleList } from './CycleList';
import { CycleStrip } from './CycleStrip';
import { ExistingEntriesField } from './ExistingEntriesField';
import { LengthField } from './LengthField';
import { PatternFields } from './PatternFields';
import { RotaCalendar } from './RotaCalendar';
import { TravelFields } from './TravelFields';

import { OpeningNotice } from '~/components/editors/OpeningNotice';
import { DateField, FormScreen } from '~/components/forms';
import { describeProblem } from '~/components/planning/describeProblem';
import type { FigureProps } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import type { RotaPreview } from '~/domain/planning/rota/previewRota';
import type { RotaPrefill } from '~/domain/planning/rota/rotaForm';
import { useField } from '~/hooks/forms/useField';
import { type RotaOutcome, useRotaForm } from '~/hooks/planning/useRotaForm';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import type { Formatter } from '~/services/locale/formatter';

export function RotaForm({ prefill }: { prefill: RotaPrefill }): ReactElement {
  const format = useFormat();
  const { control, editor, outcome, hasExistingEntries, savePlan } = useRotaForm(prefill);
  const firstDate = useField(control, 'firstDate');
  const ready = outcome.status === 'ready' ? outcome : undefined;
  const blocker = describeBlocker(outcome, format);

  return (
    <FormScreen
      title={t('planning.rota.title')}
      editor={editor}
      results={ready && !blocker ? listResults(ready.preview, format) : []}
      footerError={blocker}
      isSaveDisabled={blocker !== undefined}
      saveLabel={t('planning.rota.save')}
      onSave={savePlan}>
      <PatternFields control={control} />
      <DateField
        label={t('planning.rota.firstDay')}
        hint={t('planning.rota.firstDayHint')}
        {...firstDate}
      />
      <OpeningNotice preview={ready?.preview ?? null} />
      {hasExistingEntries && <ExistingEntriesField control={control} />}
      <TravelFields control={control} />
      {ready && <CycleStrip pattern={ready.plan.pattern} />}
      <LengthField control={control} preview={ready?.preview} />
      {ready && (
        <>
          <BelowZeroBanner pattern={ready.plan.pattern} preview={ready.preview} />
          <RotaCalendar preview={ready.preview} />
          <CycleList cycles={ready.preview.cycles} />
        </>
      )}
    </FormScreen>
  );
}

function describeBlocker(outcome: RotaOutcome, format: Formatter): string | undefined {
  if (outcome.status === 'blocked') return describeProblem(outcome.problem, format);
  const hasNoChanges = outcome.status === 'ready' && outcome.changes.length === 0;
  return hasNoChanges ? t('planning.rota.nothingToAdd') : undefined;
}

function listResults(
  { changePerCycle, lowestBalance }: RotaPreview,
  format: Formatter
): FigureProps[] {
  return [
    {
      label: t('planning.rota.perCycle'),
      value: format.formatChange(changePerCycle),
      color: changePerCycle > 0 ? 'positive' : 'text',
    },
    {
      label: t('planning.rota.lowest', { date: format.formatDate(lowestBalance.day) }),
      value: format.formatAmount(lowestBalance.balance),
      color: isDisplayedNegative(lowestBalance.balance) ? 'negative' : 'text',
    },
  ];
}
