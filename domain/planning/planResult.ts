import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import { countCharacters } from '~/domain/input';
import { MAX_NOTE_LENGTH } from '~/domain/limits';
import { type DayEntry, getEntryRange } from '~/domain/planning/dayEntries';
import type { RecordChange } from '~/types/records';

/** `entry` would be removed, and its note fits in no other note within `MAX_NOTE_LENGTH`. */
export interface NoteProblem {
  code: 'noteTooLong';
  entry: DayEntry;
}

export type PlanResult<Problem = NoteProblem> =
  { status: 'ready'; changes: RecordChange[] } | { status: 'blocked'; problem: Problem };

/**
 * Returns the changes that turn the entries `before` into the entries `after`.
 * The note of a removed entry is appended to the nearest changed entry that can hold it.
 */
export function diffEntries(before: DayEntry[], after: DayEntry[]): PlanResult {
  const afterIds = new Set(after.map((entry) => entry.record.id));
  const removedEntries = before.filter((entry) => !afterIds.has(entry.record.id));
  let changedEntries = listChangedEntries(before, after);

  for (const removed of removedEntries.filter((entry) => entry.record.note !== '')) {
    const recipient = findNoteRecipient(removed, changedEntries);
    if (!recipient) return { status: 'blocked', problem: { code: 'noteTooLong', entry: removed } };
    const note = joinNotes(recipient, removed);
    changedEntries = changedEntries.map((entry) =>
      entry === recipient ? updateRecord(entry, { note }) : entry
    );
  }

  const deletions = removedEntries.map((entry) => updateRecord(entry, { deleted: true }));
  return { status: 'ready', changes: [...changedEntries, ...deletions] };
}

/** Returns the entries in `after` that are new or differ from their version in `before`. */
export function listChangedEntries(before: DayEntry[], after: DayEntry[]): DayEntry[] {
  const beforeById = keyBy(before, (entry) => entry.record.id);
  return after.filter((entry) => !isEqual(entry, beforeById[entry.record.id]));
}

function findNoteRecipient(removed: DayEntry, candidates: DayEntry[]): DayEntry | undefined {
  const removedRange = getEntryRange(removed);
  const nearestFirst = sortBy(candidates, [
    (candidate) => {
      const { startDay, endDay } = getEntryRange(candidate);
      return Math.max(0, startDay - removedRange.endDay, removedRange.startDay - endDay);
    },
    (candidate) => candidate.recordType !== removed.recordType,
  ]);
  return nearestFirst.find(
    (candidate) => countCharacters(joinNotes(candidate, removed)) <= MAX_NOTE_LENGTH
  );
}

function joinNotes({ record: recipient }: DayEntry, { record: removed }: DayEntry): string {
  if (recipient.note.includes(removed.note)) return recipient.note;
  return recipient.note === '' ? removed.note : `${recipient.note}\n${removed.note}`;
}

function updateRecord<Entry extends DayEntry>(
  entry: Entry,
  fields: { note?: string; deleted?: boolean }
): Entry {
  return { ...entry, record: { ...entry.record, ...fields } };
}
