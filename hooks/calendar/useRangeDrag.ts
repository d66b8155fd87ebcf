import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { DragHandlers } from './useDaySelection';

import { getDayAtPoint } from '~/domain/calendar/selection';
import type { DayRange } from '~/domain/dates';

const LONG_PRESS_DURATION_MS = 350;

interface RangeDrag {
  gesture: PanGesture;
  /** Belongs on the view that the gesture is attached to, which must hold only the day cells. */
  handleLayout(event: LayoutChangeEvent): void;
}

/** The gesture fails if the finger moves before the long press, which leaves scrolling free. */
export function useRangeDrag(gridRange: DayRange, handlers: DragHandlers): RangeDrag {
  const [gridSize, setGridSize] = useState({ width: 0, height: 0 });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('range-drag')
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .onStart((point) => handlers.startDrag(getDayAtPoint(point, gridSize, gridRange)))
        .onUpdate((point) => handlers.updateDrag(getDayAtPoint(point, gridSize, gridRange)))
        .onEnd((_point, isCompleted) => handlers.endDrag(isCompleted)),
    [gridSize, gridRange, handlers]
  );

  function handleLayout(event: LayoutChangeEvent): void {
    setGridSize(event.nativeEvent.layout);
  }

  return { gesture, handleLayout };
}
