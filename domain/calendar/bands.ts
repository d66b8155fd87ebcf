import sortBy from 'lodash/sortBy';

import { getDayCount, intersectRanges, type DayRange } from '~/domain/dates';
import { listSegments, listUnloggedGaps, type DaySegment, type Ledger } from '~/domain/ledger';
import type { Activity, Leave } from '~/types/records';

/** A day type, with a leave or an activity named by its `kind`. */
export type DayKind = 'onBoard' | 'travel' | Leave['kind'] | Activity['kind'];

export type BandKind = DayKind | 'unlogged';

/** Consecutive days that the calendar draws as one shape. */
export interface Band extends DayRange {
  kind: BandKind;
}

export interface BandTotal {
  kind: BandKind;
  dayCount: number;
}

const TOTAL_ORDER: BandKind[] = [
  'onBoard',
  'travel',
  'home',
  'vacation',
  'training',
  'sick',
  'standby',
  'unpaid',
  'unlogged',
];

export function getDayKind({ dayType, entry }: DaySegment): DayKind {
  if (entry.recordType !== 'trip') {
    return entry.record.kind;
  }
  return dayType === 'travel' ? 'travel' : 'onBoard';
}

/** Returns the classified days and the unlogged gaps within `range`, oldest first. */
export function listBands(ledger: Ledger, range: DayRange): Band[] {
  const bands: Band[] = [
    ...listSegments(ledger.segments, range).map((segment) => ({
      startDay: segment.startDay,
      endDay: segment.endDay,
      kind: getDayKind(segment),
    })),
    ...listUnloggedGaps(ledger).map((gap) => ({ ...gap, kind: 'unlogged' as const })),
  ];
  return sortBy(clipBands(bands, range), 'startDay');
}

/** Returns the parts of `bands` that lie within `range`. */
export function clipBands(bands: readonly Band[], range: DayRange): Band[] {
  return bands.flatMap((band) => {
    const sharedRange = intersectRanges(band, range);
    return sharedRange ? [{ ...sharedRange, kind: band.kind }] : [];
  });
}

/** Returns the day count of each kind that occurs in `bands`. */
export function sumBands(bands: readonly Band[]): BandTotal[] {
  return TOTAL_ORDER.map((kind) => ({
    kind,
    dayCount: bands.reduce((sum, band) => sum + (band.kind === kind ? getDayCount(band) : 0), 0),
  })).filter((total) => total.dayCount > 0);
}
