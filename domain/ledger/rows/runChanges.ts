import { ONE_DAY } from '~/domain/amounts';
import { getDayCount, type DayNumber } from '~/domain/dates';
import { getAffectedBalance } from '~/domain/ledger/balanceKinds';
import type { DaySegment } from '~/domain/ledger/days/segments';
import { getPayRules, type PaySchedule } from '~/domain/ledger/schedule/payRules';
import type { BalanceChange, BalanceKind, RowReason } from '~/domain/ledger/types';
import type { Activity } from '~/types/records';

/** For each balance, the days on which a run must end, in ascending order. */
export type RunEndDays = Record<BalanceKind, readonly DayNumber[]>;

/**
 * Splits the counted days of `segments` into runs, at `runEndDays` and wherever the pay rules
 * change. Neutral days give no run.
 */
export function createRunChanges(
  segments: readonly DaySegment[],
  schedule: PaySchedule,
  openingDay: DayNumber,
  runEndDays: RunEndDays
): BalanceChange[] {
  const changes: BalanceChange[] = [];
  const getRunEndDay = {
    daysOff: createDayCursor(runEndDays.daysOff),
    vacation: createDayCursor(runEndDays.vacation),
  };
  let rules = getPayRules(schedule, openingDay);
  for (const segment of segments) {
    const effect = getEffect(segment);
    if (effect === 'neutral') {
      continue;
    }
    const balance = getAffectedBalance(segment.entry);
    let startDay = Math.max(segment.startDay, openingDay + 1);
    while (startDay <= segment.endDay) {
      if (startDay > rules.endDay) {
        rules = getPayRules(schedule, startDay);
      }
      const endDay = Math.min(segment.endDay, rules.endDay, getRunEndDay[balance](startDay));
      const amountPerDay = effect === 'earns' ? rules.accrualRate : -ONE_DAY;
      const run = { startDay, endDay, amountPerDay };
      changes.push({
        day: endDay,
        balance,
        amount: amountPerDay * getDayCount(run),
        reason: getReason(segment),
        note: segment.entry.record.note,
        sourceType: segment.entry.recordType,
        sourceId: segment.entry.record.id,
        run,
      });
      startDay = endDay + 1;
    }
  }
  return changes;
}

function getEffect({ dayType, entry }: DaySegment): Activity['effect'] {
  switch (entry.recordType) {
    case 'trip':
      return dayType === 'onBoard' ? 'earns' : 'neutral';
    case 'leave':
      return 'uses';
    case 'activity':
      return entry.record.effect;
  }
}

function getReason({ entry }: DaySegment): RowReason {
  switch (entry.recordType) {
    case 'trip':
      return 'onBoard';
    case 'leave':
      return entry.record.kind === 'home' ? 'homeLeave' : 'vacation';
    case 'activity':
      return entry.record.kind;
  }
}

/** Returns a function that gives the first of `sortedDays` from `startDay`, which must not decrease. */
function createDayCursor(sortedDays: readonly DayNumber[]): (startDay: DayNumber) => DayNumber {
  let index = 0;
  return (startDay) => {
    while (index < sortedDays.length && sortedDays[index]! < startDay) {
      index += 1;
    }
    return sortedDays[index] ?? Infinity;
  };
}
