import clamp from 'lodash/clamp';

import type { RecordByType, RecordChange, RecordType } from '~/types/records';

/** One version of a record of any type. */
export type RecordVersion = RecordByType[RecordType];

/** A record of any type, with or without `updatedAt`. */
export type RecordContent = RecordChange['record'];

/** The Profile has no id of its own. */
export const PROFILE_ID = 'profile';

// The server refuses an `updatedAt` outside 1970-2999. The last year is left for later edits.
const MAX_CLOCK_MS = Date.UTC(2999, 0, 1);

// The server returns these in canonical form, such as "1.5" for "1.50".
const FIELD_PARSERS: Record<string, (text: string) => number> = {
  accrualRate: Number,
  amount: Number,
  days: Number,
  daysOff: Number,
  openingDaysOff: Number,
  openingVacation: Number,
  vacation: Number,
  vacationPerPeriod: Number,
  createdAt: Date.parse,
};

export function getRecordId(record: RecordContent): string {
  return 'id' in record ? record.id : PROFILE_ID;
}

export function isTombstone(record: RecordContent): boolean {
  return 'deleted' in record && record.deleted;
}

export function getUpdatedAtMs(record: RecordVersion): number {
  return Date.parse(record.updatedAt);
}

/** The later of the device clock and the replaced version's `updatedAt` + 1 ms. */
export function getNextUpdatedAt(nowMs: number, replacedRecord?: RecordVersion): string {
  const minimumMs = replacedRecord ? getUpdatedAtMs(replacedRecord) + 1 : 0;
  return new Date(Math.max(clamp(nowMs, 0, MAX_CLOCK_MS), minimumMs)).toISOString();
}

function isSameValue(field: string, first: unknown, second: unknown): boolean {
  if (first === second) return true;
  const parseText = FIELD_PARSERS[field];
  if (!parseText || typeof first !== 'string' || typeof second !== 'string') return false;
  return parseText(first) === parseText(second);
}

/** Compares every field but `updatedAt`. */
export function hasSameContent(first: RecordContent, second: RecordContent): boolean {
  const secondFields: Record<string, unknown> = second;
  return Object.entries(first).every(
    ([field, value]) => field === 'updatedAt' || isSameValue(field, value, secondFields[field])
  );
}

export function isSameVersion(first: RecordVersion, second: RecordVersion): boolean {
  return getUpdatedAtMs(first) === getUpdatedAtMs(second) && hasSameContent(first, second);
}

/** Whether the user would see no difference between the two versions. */
export function isEquivalent(first: RecordContent, second: RecordContent): boolean {
  return (isTombstone(first) && isTombstone(second)) || hasSameContent(first, second);
}
