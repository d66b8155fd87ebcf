import type { ReactElement } from 'react';

import { ClashAdvice } from './ClashAdvice';
import { MoveChanges } from './MoveChanges';
import { OffsetStepper } from './OffsetStepper';

import { OpeningNotice } from '~/components/editors/OpeningNotice';
import { DateField, Field, FormScreen } from '~/components/forms';
import { describeProblem } from '~/components/planning/describeProblem';
import {
  Banner,
  type Choice,
  ChoiceList,
  type FigureProps,
  SegmentedControl,
} from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import type { CrewChangeMove } from '~/domain/planning/moveCrewChange';
import type { MovePreview } from '~/domain/planning/previewMove';
import { useMoveForm } from '~/hooks/planning/useMoveForm';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import type { Formatter } from '~/services/locale/formatter';
import type { Trip } from '~/types/records';

const EDGES = ['start', 'end'] as const;

export function MoveForm({ trip }: { trip: Trip }): ReactElement {
  const format = useFormat();
  const { editor, move, plannedDay, outcome, changeValues, saveMove } = useMoveForm(trip);
  const preview = outcome.status === 'ready' ? outcome.preview : undefined;
  const problem = outcome.status === 'blocked' ? outcome.problem : undefined;

  return (
    <FormScreen
      title={t('planning.move.title')}
      editor={editor}
      results={preview && listResults(preview, format)}
      footerError={problem && describeProblem(problem, format)}
      isSaveDisabled={!preview}
      saveLabel={t('planning.move.save')}
      onSave={saveMove}>
      <SegmentedControl
        label={t('planning.move.edge')}
        choices={EDGES.map((value) => ({ value, label: t(`planning.move.edges.${value}`) }))}
        value={move.edge}
        onChange={(edge) => changeValues({ edge })}
      />
      <OffsetStepper
        plannedDay={plannedDay}
        offsetDays={move.offsetDays}
        onChange={(offsetDays) => changeValues({ offsetDays })}
      />
      <DateField
        label={t(`planning.move.newDate.${move.edge}`)}
        value={toIsoDate(plannedDay + move.offsetDays)}
        isInvalid={problem !== undefined}
        onChange={(date) => changeValues({ offsetDays: toDayNumber(date) - plannedDay })}
      />
      <Field label={t('planning.move.mode')}>
        <ChoiceList
          label={t('planning.move.mode')}
          choices={listModeChoices(move)}
          value={move.mode}
          onChange={(mode) => changeValues({ mode })}
        />
      </Field>
      {problem?.code === 'clash' && <ClashAdvice {...problem} />}
      {preview?.negativeClose && (
        <Banner
          tone="warning"
          message={t('planning.move.negativeClose', {
            balance: format.formatAmount(preview.negativeClose.balance),
            date: format.formatDate(preview.negativeClose.day),
          })}
        />
      )}
      <OpeningNotice preview={preview ?? null} />
      {preview && <MoveChanges preview={preview} />}
    </FormScreen>
  );
}

function listModeChoices({ edge }: CrewChangeMove): Choice<CrewChangeMove['mode']>[] {
  return (['absorb', 'shift'] as const).map((mode) => ({
    value: mode,
    label: t(`planning.move.${mode}`),
    caption: t(`planning.move.${mode}Caption.${edge}`),
  }));
}

function listResults({ after, effect }: MovePreview, format: Formatter): FigureProps[] {
  const { day, balance } = after.endBalance;
  return [
    {
      label: t('planning.move.effect'),
      value: format.formatChange(effect),
      color: effect > 0 ? 'positive' : 'text',
    },
    {
      label: t('planning.move.balanceOn', { date: format.formatDate(day) }),
      value: format.formatAmount(balance),
      color: isDisplayedNegative(balance) ? 'negative' : 'text',
    },
  ];
}
