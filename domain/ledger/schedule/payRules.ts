import { toAmount, type Amount } from '~/domain/amounts';
import { toDayNumber, type DayNumber, type DayRange } from '~/domain/dates';
import { compareIds, findFirstIndex } from '~/domain/ledger/ordering';
import type { PayRuleChange } from '~/types/records';

/** The fields that a Profile and a PayRuleChange share. */
export type PayRuleFields = Pick<
  PayRuleChange,
  | 'accrualRate'
  | 'vacationPerPeriod'
  | 'periodType'
  | 'periodDays'
  | 'periodAnchor'
  | 'closeDayOfMonth'
>;

/** One set of pay rules and the days on which it applies. The outer bounds are infinite. */
export interface PayRules extends DayRange {
  accrualRate: Amount;
  vacationPerPeriod: Amount;
  /** The record that holds the rules, as stored. */
  fields: PayRuleFields;
  /** The id of the PayRuleChange, or null for the Profile's rules. */
  changeId: string | null;
}

/** Consecutive pay rules, oldest first, that cover every day. */
export type PaySchedule = readonly PayRules[];

export function buildPaySchedule(
  profileRules: PayRuleFields,
  changes: readonly PayRuleChange[] = []
): PaySchedule {
  let current = parsePayRules(profileRules, -Infinity, null);
  const schedule = [current];
  for (const change of [...changes].sort(compareChanges)) {
    const startDay = toDayNumber(change.effectiveDate);
    if (startDay > current.startDay) {
      current.endDay = startDay - 1;
      current = parsePayRules(change, startDay, change.id);
      schedule.push(current);
    }
  }
  return schedule;
}

export function getPayRules(schedule: PaySchedule, day: DayNumber): PayRules {
  return schedule[findFirstIndex(schedule, (rules) => rules.endDay >= day)]!;
}

/** Oldest first. Among changes with one effective date, the one that applies comes first. */
function compareChanges(first: PayRuleChange, second: PayRuleChange): number {
  return (
    toDayNumber(first.effectiveDate) - toDayNumber(second.effectiveDate) ||
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt) ||
    compareIds(first.id, second.id)
  );
}

function parsePayRules(
  fields: PayRuleFields,
  startDay: DayNumber,
  changeId: string | null
): PayRules {
  return {
    startDay,
    endDay: Infinity,
    accrualRate: toAmount(fields.accrualRate),
    vacationPerPeriod: toAmount(fields.vacationPerPeriod),
    fields,
    changeId,
  };
}
