import type { DayNumber, DayRange } from './dates';
import {
  findSegment,
  listSegments,
  listUnloggedGaps,
  type DaySegment,
  type Ledger,
  type RangeEntry,
} from './ledger';

/** A late crew change is usually logged afterwards, within this many days. */
const RECENT_TRIP_DAYS = 5;

/** A trip, or consecutive logged days ashore. */
export interface RotaPhase extends DayRange {
  segments: DaySegment[];
}

/** Where the user is in the rota today. */
export interface RotaStatus {
  /** Today's segment, or null when today is unlogged. */
  segment: DaySegment | null;
  /** The phase that contains today, or null when today is unlogged. */
  phase: RotaPhase | null;
  /** The trip in progress, or else the next one. */
  trip: RangeEntry | null;
  /** Between trips, the last one if it ended within `RECENT_TRIP_DAYS`. */
  recentTrip: RangeEntry | null;
  /** False when today is logged, or precedes the days that the ledger counts. */
  isTodayMissing: boolean;
}

export function getRotaStatus(ledger: Ledger): RotaStatus {
  const { segments, today } = ledger;
  const segment = findSegment(segments, today);
  const range = segment && getPhaseRange(segments, segment);
  return {
    segment,
    phase: range && { ...range, segments: listSegments(segments, range) },
    trip: findTripFrom(segments, today),
    recentTrip: findRecentTrip(segments, today),
    isTodayMissing: listUnloggedGaps(ledger, { startDay: today, endDay: today }).length > 0,
  };
}

function findTripFrom(segments: readonly DaySegment[], startDay: DayNumber): RangeEntry | null {
  return listSegments(segments, { startDay, endDay: Infinity }).find(isTripSegment)?.entry ?? null;
}

function findRecentTrip(segments: readonly DaySegment[], today: DayNumber): RangeEntry | null {
  const range = { startDay: today - RECENT_TRIP_DAYS, endDay: today };
  const trip = listSegments(segments, range).findLast(isTripSegment)?.entry;
  return trip && trip.endDay < today ? trip : null;
}

function getPhaseRange(segments: readonly DaySegment[], segment: DaySegment): DayRange {
  if (isTripSegment(segment)) {
    return { startDay: segment.entry.startDay, endDay: segment.entry.endDay };
  }
  const findOutermost = (inner: DaySegment, direction: 'before' | 'after'): DaySegment => {
    const adjacentDay = direction === 'before' ? inner.startDay - 1 : inner.endDay + 1;
    const adjacent = findSegment(segments, adjacentDay);
    return adjacent && !isTripSegment(adjacent) ? findOutermost(adjacent, direction) : inner;
  };
  return {
    startDay: findOutermost(segment, 'before').startDay,
    endDay: findOutermost(segment, 'after').endDay,
  };
}

function isTripSegment(segment: DaySegment): boolean {
  return segment.entry.recordType === 'trip';
}
