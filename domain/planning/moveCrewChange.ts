import partition from 'lodash/partition';

import { type DayRange, getDayCount, getRecordRange, intersectRanges } from '~/domain/dates';
import { MAX_DAY, MAX_RANGE_DAYS, MIN_DAY } from '~/domain/limits';
import {
  type DayEntry,
  getEntryRange,
  isHomeLeave,
  isRotaEntry,
  isTrip,
  listDayEntries,
  setEntryRange,
} from '~/domain/planning/dayEntries';
import { addHomeLeave } from '~/domain/planning/homeLeave';
import { diffEntries, type NoteProblem, type PlanResult } from '~/domain/planning/planResult';
import { trimEntry } from '~/domain/planning/trimEntry';
import { mergeRanges, shiftRange } from '~/domain/ranges';
import type { Account, Trip } from '~/types/records';

export interface CrewChangeMove {
  trip: Trip;
  edge: 'start' | 'end';
  /** Positive values are later. */
  offsetDays: number;
  /**
   * `absorb` resizes the trip and the adjacent home leave. `shift` also moves all later trips and
   * home leave; with `edge: 'start'` the trip then keeps its length.
   */
  mode: 'absorb' | 'shift';
}

export type MoveProblem =
  | { code: 'tripTooShort' | 'tripTooLong' | 'dateOutOfRange' }
  | { code: 'clash'; movedTrip: DayEntry; entry: DayEntry }
  | NoteProblem;

/** Returns the changes for `move`. Vacations and activities keep their dates. */
export function moveCrewChange(
  account: Account,
  move: CrewChangeMove,
  createId: () => string
): PlanResult<MoveProblem> {
  const entries = listDayEntries(account);
  const [laterEntries, fixedEntries] = partition(
    entries.filter((entry) => entry.record.id !== move.trip.id),
    (entry) =>
      move.mode === 'shift' && isRotaEntry(entry) && entry.record.startDate > move.trip.startDate
  );
  const tripRange = getMovedTripRange(move);
  const movedEntries = [
    setEntryRange<DayEntry>({ recordType: 'trip', record: move.trip }, tripRange),
    ...laterEntries.map((entry) =>
      setEntryRange(entry, shiftRange(getEntryRange(entry), move.offsetDays))
    ),
  ];
  const vacatedRanges = [
    ...listReleasedDays(move),
    ...listShiftedBreaks(move, laterEntries, fixedEntries),
  ];

  const problem =
    findLengthProblem(move.trip, tripRange) ??
    findDateProblem([...movedEntries.map(getEntryRange), ...vacatedRanges]) ??
    findClashProblem(move.trip, movedEntries, fixedEntries);
  if (problem) return { status: 'blocked', problem };

  const claimedRanges = movedEntries.filter(isTrip).map((trip) => getClaimedRange(trip, move.trip));
  const retainedEntries = trimHomeLeave(fixedEntries, claimedRanges, createId);
  const trimmedEntries = [
    ...retainedEntries,
    ...trimHomeLeave(movedEntries, retainedEntries.map(getEntryRange), createId),
  ];
  return diffEntries(entries, addHomeLeave(trimmedEntries, vacatedRanges, createId));
}

function getMovedTripRange({ trip, edge, offsetDays, mode }: CrewChangeMove): DayRange {
  const range = getRecordRange(trip);
  if (edge === 'end') return { ...range, endDay: range.endDay + offsetDays };
  if (mode === 'shift') return shiftRange(range, offsetDays);
  return { ...range, startDay: range.startDay + offsetDays };
}

/** Returns the days between the old and the new crew change, if they become time off. */
function listReleasedDays({ trip, edge, offsetDays, mode }: CrewChangeMove): DayRange[] {
  const { startDay, endDay } = getRecordRange(trip);
  if (edge === 'start' && offsetDays > 0) return [{ startDay, endDay: startDay + offsetDays - 1 }];
  if (edge === 'end' && offsetDays < 0 && mode === 'absorb') {
    return [{ startDay: endDay + offsetDays + 1, endDay }];
  }
  return [];
}

/**
 * Returns the days that the vacations and activities within the rota would pass over if they
 * shifted with it. They do not shift, so those days would otherwise become unlogged.
 */
function listShiftedBreaks(
  move: CrewChangeMove,
  laterEntries: DayEntry[],
  fixedEntries: DayEntry[]
): DayRange[] {
  if (move.mode === 'absorb') return [];
  const rotaRanges = [getRecordRange(move.trip), ...laterEntries.map(getEntryRange)];
  const breakRanges = fixedEntries
    .filter((entry) => entry.record.startDate > move.trip.endDate)
    .map(getEntryRange);
  const rotaBlocks = mergeRanges([...rotaRanges, ...breakRanges]).filter((block) =>
    rotaRanges.some((range) => intersectRanges(block, range))
  );
  return breakRanges
    .filter((range) => rotaBlocks.some((block) => intersectRanges(block, range)))
    .map(({ startDay, endDay }) => ({
      startDay: startDay + Math.min(0, move.offsetDays),
      endDay: endDay + Math.max(0, move.offsetDays),
    }));
}

function findLengthProblem(trip: Trip, range: DayRange): MoveProblem | null {
  const minDayCount = Math.max(1, trip.travelOutDays + trip.travelBackDays);
  if (getDayCount(range) < minDayCount) return { code: 'tripTooShort' };
  return getDayCount(range) > MAX_RANGE_DAYS ? { code: 'tripTooLong' } : null;
}

function findDateProblem(ranges: DayRange[]): MoveProblem | null {
  const isOutOfRange = ranges.some((range) => range.startDay < MIN_DAY || range.endDay > MAX_DAY);
  return isOutOfRange ? { code: 'dateOutOfRange' } : null;
}

function findClashProblem(
  trip: Trip,
  movedEntries: DayEntry[],
  fixedEntries: DayEntry[]
): MoveProblem | null {
  const blockingEntries = fixedEntries.filter((entry) => !isHomeLeave(entry));
  for (const movedTrip of movedEntries.filter(isTrip)) {
    const range = getClaimedRange(movedTrip, trip);
    const entry = blockingEntries.find((other) => intersectRanges(range, getEntryRange(other)));
    if (entry) return { code: 'clash', movedTrip, entry };
  }
  return null;
}

/** Extends the range to the old start of `trip`, so that no earlier entry is skipped over. */
function getClaimedRange(movedTrip: DayEntry, trip: Trip): DayRange {
  const { startDay, endDay } = getEntryRange(movedTrip);
  return { startDay, endDay: Math.max(endDay, getRecordRange(trip).startDay) };
}

function trimHomeLeave(
  entries: DayEntry[],
  excludedRanges: DayRange[],
  createId: () => string
): DayEntry[] {
  return entries.flatMap((entry) =>
    isHomeLeave(entry) ? trimEntry(entry, excludedRanges, createId) : [entry]
  );
}
