import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';

import { useValueUntilSave } from './useValueUntilSave';

import { type DayNumber, getRecordRange } from '~/domain/dates';
import {
  type CrewChangeMove,
  moveCrewChange,
  type MoveProblem,
} from '~/domain/planning/moveCrewChange';
import { type MovePreview, previewMove } from '~/domain/planning/previewMove';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';
import type { RecordChange, Trip } from '~/types/records';

type MoveValues = Omit<CrewChangeMove, 'trip'>;

type MoveOutcome =
  | { status: 'unchanged' }
  | { status: 'blocked'; problem: MoveProblem }
  | { status: 'ready'; changes: RecordChange[]; preview: MovePreview };

interface MoveForm {
  editor: Editor;
  move: CrewChangeMove;
  /** The date of the chosen crew change before the move. */
  plannedDay: DayNumber;
  outcome: MoveOutcome;
  changeValues(values: Partial<MoveValues>): void;
  saveMove(): Promise<void>;
}

/** Starts with the most common case: the trip's next crew change is one day late. */
export function useMoveForm(currentTrip: Trip): MoveForm {
  const currentLedger = useLedger();
  const { createId } = useServices();
  const { formatWeekdayDate } = useFormat();
  const saveWithUndo = useSaveWithUndo();
  const [defaultValues] = useState<MoveValues>({
    edge: getRecordRange(currentTrip).startDay >= currentLedger.today ? 'start' : 'end',
    offsetDays: 1,
    mode: 'absorb',
  });
  const [values, setValues] = useState(defaultValues);
  const editor = useEditor({ isDirty: !isEqual(values, defaultValues) });
  const ledger = useValueUntilSave(currentLedger, editor);
  const trip = useValueUntilSave(currentTrip, editor);

  const outcome = useMemo((): MoveOutcome => {
    if (values.offsetDays === 0) return { status: 'unchanged' };
    const result = moveCrewChange(ledger.account, { trip, ...values }, createId);
    if (result.status === 'blocked') return result;
    return { ...result, preview: previewMove(ledger, trip.id, result.changes) };
  }, [ledger, trip, values, createId]);

  const { startDay, endDay } = getRecordRange(trip);
  const plannedDay = values.edge === 'start' ? startDay : endDay;

  async function saveMove(): Promise<void> {
    if (outcome.status !== 'ready') return;
    const date = formatWeekdayDate(plannedDay + values.offsetDays);
    await editor.commit(() => saveWithUndo(outcome.changes, t('planning.move.saved', { date })));
  }

  return {
    editor,
    move: { trip, ...values },
    plannedDay,
    outcome,
    changeValues: (changedValues) => setValues((previous) => ({ ...previous, ...changedValues })),
    saveMove,
  };
}
