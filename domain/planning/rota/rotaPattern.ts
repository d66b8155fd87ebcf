import { type Amount, ONE_DAY } from '~/domain/amounts';
import { MAX_ACCRUAL_RATE } from '~/domain/limits';

export interface RotaPreset {
  /** Time on and time off in `unit`, as crew write it: "2/3". */
  id: string;
  unit: 'weeks' | 'days';
  daysOn: number;
  daysOff: number;
}

export const ROTA_PRESETS: readonly RotaPreset[] = [
  { id: '2/2', unit: 'weeks', daysOn: 14, daysOff: 14 },
  { id: '2/3', unit: 'weeks', daysOn: 14, daysOff: 21 },
  { id: '2/4', unit: 'weeks', daysOn: 14, daysOff: 28 },
  { id: '3/3', unit: 'weeks', daysOn: 21, daysOff: 21 },
  { id: '4/4', unit: 'weeks', daysOn: 28, daysOff: 28 },
  { id: '6/6', unit: 'weeks', daysOn: 42, daysOff: 42 },
  { id: '28/14', unit: 'days', daysOn: 28, daysOff: 14 },
  { id: '60/30', unit: 'days', daysOn: 60, daysOff: 30 },
];

/** The limit for `daysOn` and `daysOff`. With six travel days, a trip reaches `MAX_RANGE_DAYS`. */
export const MAX_PATTERN_DAYS = 360;

export interface RotaPattern {
  daysOn: number;
  daysOff: number;
  travelOutDays: number;
  travelBackDays: number;
  /** The part of the cycle that the travel days are subtracted from. */
  travelSource: 'daysOff' | 'daysOn';
}

export interface CycleDayCounts {
  /** On-board days plus travel days. */
  tripDays: number;
  onBoardDays: number;
  leaveDays: number;
}

export type PatternProblem = { code: 'noDaysOnBoard' } | { code: 'noDaysAtHome' };

export function getCycleDayCounts(pattern: RotaPattern): CycleDayCounts {
  const travelDays = pattern.travelOutDays + pattern.travelBackDays;
  const tripDays = pattern.daysOn + (pattern.travelSource === 'daysOff' ? travelDays : 0);
  return {
    tripDays,
    onBoardDays: tripDays - travelDays,
    leaveDays: pattern.daysOn + pattern.daysOff - tripDays,
  };
}

/** Returns a problem when the travel days consume all days on or all days off. */
export function findPatternProblem(pattern: RotaPattern): PatternProblem | null {
  const { onBoardDays, leaveDays } = getCycleDayCounts(pattern);
  if (onBoardDays < 1) return { code: 'noDaysOnBoard' };
  return leaveDays < 1 ? { code: 'noDaysAtHome' } : null;
}

/**
 * Returns the lowest accrual rate, rounded up at the sixth decimal, at which one cycle of
 * `pattern` earns the leave that it uses. `isAboveLimit` is true above `MAX_ACCRUAL_RATE`.
 */
export function getBreakEvenRate(pattern: RotaPattern): { rate: Amount; isAboveLimit: boolean } {
  const { onBoardDays, leaveDays } = getCycleDayCounts(pattern);
  const rate = Math.ceil((leaveDays * ONE_DAY) / onBoardDays);
  return { rate, isAboveLimit: rate > MAX_ACCRUAL_RATE };
}
