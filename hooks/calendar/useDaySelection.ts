import { useCallback, useMemo, useRef, useState } from 'react';

import { getRangeBetween } from '~/domain/calendar/selection';
import type { DayNumber, DayRange } from '~/domain/dates';
import { useServices } from '~/hooks/useServices';

export interface DragHandlers {
  startDrag(day: DayNumber): void;
  updateDrag(day: DayNumber): void;
  endDrag(isCompleted: boolean): void;
}

export interface DaySelection {
  /** The days to highlight. */
  range: DayRange | null;
  /** The tap that a two-tap selection waits for. */
  expectedTap: 'first' | 'last' | null;
  dragHandlers: DragHandlers;
  startTapSelection(): void;
  tapDay(day: DayNumber): void;
  clearSelection(): void;
}

type TapState = { expectedTap: 'first' } | { expectedTap: 'last'; anchorDay: DayNumber } | null;

interface SelectionCallbacks {
  /** Receives a tap that is not part of a selection. */
  onPressDay(day: DayNumber): void;
  /** The range stays highlighted until `clearSelection`. */
  onSelectRange(): void;
}

/**
 * Selects a range by dragging or by two taps. A drag that ends on its first day counts as the first
 * tap. The returned functions keep their identity during a drag, so memoised cells do not render.
 */
export function useDaySelection({ onPressDay, onSelectRange }: SelectionCallbacks): DaySelection {
  const { haptics } = useServices();
  const [range, setRange] = useState<DayRange | null>(null);
  const [tapState, setTapState] = useState<TapState>(null);
  // Several gesture events can arrive before the next render.
  const dragRef = useRef({ anchorDay: 0, focusDay: 0 });

  const highlightDays = useCallback(
    (anchorDay: DayNumber, focusDay: DayNumber) => {
      haptics.signalSelection();
      setRange(getRangeBetween(anchorDay, focusDay));
    },
    [haptics]
  );

  const clearSelection = useCallback(() => {
    setRange(null);
    setTapState(null);
  }, []);

  const dragHandlers = useMemo<DragHandlers>(
    () => ({
      startDrag(day) {
        dragRef.current = { anchorDay: day, focusDay: day };
        setTapState(null);
        highlightDays(day, day);
      },
      updateDrag(day) {
        if (day !== dragRef.current.focusDay) {
          dragRef.current.focusDay = day;
          highlightDays(dragRef.current.anchorDay, day);
        }
      },
      endDrag(isCompleted) {
        const { anchorDay, focusDay } = dragRef.current;
        if (!isCompleted) {
          clearSelection();
        } else if (anchorDay === focusDay) {
          setTapState({ expectedTap: 'last', anchorDay });
        } else {
          onSelectRange();
        }
      },
    }),
    [highlightDays, clearSelection, onSelectRange]
  );

  const tapDay = useCallback(
    (day: DayNumber) => {
      if (tapState === null) {
        onPressDay(day);
      } else if (tapState.expectedTap === 'first') {
        highlightDays(day, day);
        setTapState({ expectedTap: 'last', anchorDay: day });
      } else {
        highlightDays(tapState.anchorDay, day);
        setTapState(null);
        onSelectRange();
      }
    },
    [tapState, highlightDays, onPressDay, onSelectRange]
  );

  return {
    range,
    expectedTap: tapState?.expectedTap ?? null,
    dragHandlers,
    startTapSelection: () => setTapState({ expectedTap: 'first' }),
    tapDay,
    clearSelection,
  };
}
