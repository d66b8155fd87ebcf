import clamp from 'lodash/clamp';

import { DAYS_PER_WEEK } from './months';

import { getDayCount, type DayNumber, type DayRange } from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';

/** Returns the range between two days given in either order. */
export function getRangeBetween(firstDay: DayNumber, secondDay: DayNumber): DayRange {
  return { startDay: Math.min(firstDay, secondDay), endDay: Math.max(firstDay, secondDay) };
}

/**
 * Returns the day under `point` in a grid of equal cells that shows `gridRange`.
 * A point outside the grid maps to the nearest cell.
 */
export function getDayAtPoint(
  point: { x: number; y: number },
  gridSize: { width: number; height: number },
  gridRange: DayRange
): DayNumber {
  const rowCount = getDayCount(gridRange) / DAYS_PER_WEEK;
  const column = getCellIndex(point.x / gridSize.width, DAYS_PER_WEEK);
  const row = getCellIndex(point.y / gridSize.height, rowCount);
  return clamp(gridRange.startDay + row * DAYS_PER_WEEK + column, MIN_DAY, MAX_DAY);
}

function getCellIndex(fraction: number, cellCount: number): number {
  return clamp(Math.floor(fraction * cellCount), 0, cellCount - 1);
}
