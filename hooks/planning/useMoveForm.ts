import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';

import { type DayNumber, toDayNumber } from '~/domain/dates';
import {
  type CrewChangeMove,
  moveCrewChange,
  type MoveProblem,
} from '~/domain/planning/moveCrewChange';
import { type MovePreview, previewMove } from '~/domain/planning/previewMove';
import { type Editor, useEditor } from '~/hooks/forms/useEditor';
import { useValueUntilSave } from '~/hooks/forms/useValueUntilSave';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';
import type { RecordChange, Trip } from '~/types/records';

type MoveValues = Omit<CrewChangeMove, 'trip'>;

/** Holds the new date, not the offset, so that a move from another device is not applied twice. */
type MoveChoice = Pick<CrewChangeMove, 'edge' | 'mode'> & { newDay: DayNumber };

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
  const [defaultChoice] = useState(() =>
    toMoveChoice(currentTrip, {
      edge: getCrewChangeDay(currentTrip, 'start') >= currentLedger.today ? 'start' : 'end',
      offsetDays: 1,
      mode: 'absorb',
    })
  );
  const [choice, setChoice] = useState(defaultChoice);
  const editor = useEditor({ isDirty: !isEqual(choice, defaultChoice) });
  const ledger = useValueUntilSave(currentLedger, editor);
  const trip = useValueUntilSave(currentTrip, editor);

  const { edge, mode, newDay } = choice;
  const plannedDay = getCrewChangeDay(trip, edge);
  const move = useMemo(
    () => ({ trip, edge, mode, offsetDays: newDay - plannedDay }),
    [trip, edge, mode, newDay, plannedDay]
  );

  const outcome = useMemo((): MoveOutcome => {
    if (move.offsetDays === 0) return { status: 'unchanged' };
    const result = moveCrewChange(ledger.account, move, createId);
    if (result.status === 'blocked') return result;
    return { ...result, preview: previewMove(ledger, move.trip.id, result.changes) };
  }, [ledger, move, createId]);

  async function saveMove(): Promise<void> {
    if (outcome.status !== 'ready') return;
    const date = formatWeekdayDate(newDay);
    await editor.commit(() => saveWithUndo(outcome.changes, t('planning.move.saved', { date })));
  }

  return {
    editor,
    move,
    plannedDay,
    outcome,
    changeValues: (changedValues) => setChoice(toMoveChoice(trip, { ...move, ...changedValues })),
    saveMove,
  };
}

function getCrewChangeDay(trip: Trip, edge: CrewChangeMove['edge']): DayNumber {
  return toDayNumber(edge === 'start' ? trip.startDate : trip.endDate);
}

function toMoveChoice(trip: Trip, { edge, mode, offsetDays }: MoveValues): MoveChoice {
  return { edge, mode, newDay: getCrewChangeDay(trip, edge) + offsetDays };
}
