import times from 'lodash/times';

import { type DayNumber, type DayRange, getDayCount, toRecordDates } from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import {
  type DayEntry,
  getEntryRange,
  isRotaEntry,
  listDayEntries,
} from '~/domain/planning/dayEntries';
import { createHomeLeave } from '~/domain/planning/homeLeave';
import { diffEntries, type NoteProblem, type PlanResult } from '~/domain/planning/planResult';
import {
  findPatternProblem,
  getCycleDayCounts,
  type PatternProblem,
  type RotaPattern,
} from '~/domain/planning/rota/rotaPattern';
import { trimEntry } from '~/domain/planning/trimEntry';
import type { Account } from '~/types/records';

/** Three years, one of them a leap year. */
const MAX_PLAN_DAYS = 1096;

const AVERAGE_MONTH_DAYS = 365 / 12;

export interface RotaPlan {
  pattern: RotaPattern;
  /** The first day of the first trip, travel included. */
  firstDay: DayNumber;
  monthCount: number;
  /** `replace` removes all trips and home leave from `firstDay` on. */
  existingEntries: 'keep' | 'replace';
}

export type RotaProblem = PatternProblem | NoteProblem | { code: 'dateOutOfRange' };

/** Returns the changes that create the trips and home leave of `plan` around retained entries. */
export function planRota(
  account: Account,
  plan: RotaPlan,
  createId: () => string
): PlanResult<RotaProblem> {
  const patternProblem = findPatternProblem(plan.pattern);
  if (patternProblem) return { status: 'blocked', problem: patternProblem };
  const cycles = listCycles(plan);
  if (plan.firstDay < MIN_DAY || cycles.length === 0) {
    return { status: 'blocked', problem: { code: 'dateOutOfRange' } };
  }

  const entries = listDayEntries(account);
  const replacedRange = { startDay: plan.firstDay, endDay: MAX_DAY };
  const retainedEntries = entries.flatMap((entry) =>
    plan.existingEntries === 'replace' && isRotaEntry(entry)
      ? trimEntry(entry, [replacedRange], createId)
      : [entry]
  );
  const occupiedRanges = retainedEntries.map(getEntryRange);
  const plannedEntries = cycles
    .flatMap((cycle) => createCycleEntries(cycle, plan.pattern, createId))
    .flatMap((entry) => trimEntry(entry, occupiedRanges, createId));
  return diffEntries(entries, [...retainedEntries, ...plannedEntries]);
}

/** Returns whether `existingEntries` makes a difference to a plan that starts on `firstDay`. */
export function hasRotaEntriesFrom(account: Account, firstDay: DayNumber): boolean {
  return listDayEntries(account).some(
    (entry) => isRotaEntry(entry) && getEntryRange(entry).endDay >= firstDay
  );
}

/**
 * Returns the whole cycles (a trip and its leave) that cover `monthCount` months, so that a plan
 * ends with leave. Cycles that would end after `MAX_PLAN_DAYS` or `MAX_DAY` are omitted.
 */
export function listCycles({ pattern, firstDay, monthCount }: RotaPlan): DayRange[] {
  const cycleDays = pattern.daysOn + pattern.daysOff;
  const availableDays = Math.min(
    MAX_PLAN_DAYS,
    getDayCount({ startDay: firstDay, endDay: MAX_DAY })
  );
  const cycleCount = Math.min(
    Math.ceil((monthCount * AVERAGE_MONTH_DAYS) / cycleDays),
    Math.floor(availableDays / cycleDays)
  );
  return times(cycleCount, (index) => {
    const startDay = firstDay + index * cycleDays;
    return { startDay, endDay: startDay + cycleDays - 1 };
  });
}

function createCycleEntries(
  cycle: DayRange,
  pattern: RotaPattern,
  createId: () => string
): DayEntry[] {
  const leaveStartDay = cycle.startDay + getCycleDayCounts(pattern).tripDays;
  const trip: DayEntry = {
    recordType: 'trip',
    record: {
      id: createId(),
      ...toRecordDates({ startDay: cycle.startDay, endDay: leaveStartDay - 1 }),
      travelOutDays: pattern.travelOutDays,
      travelBackDays: pattern.travelBackDays,
      note: '',
      deleted: false,
    },
  };
  return [trip, createHomeLeave({ startDay: leaveStartDay, endDay: cycle.endDay }, createId())];
}
