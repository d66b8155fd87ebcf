import orderBy from 'lodash/orderBy';

import { type DayNumber, isDayInRange, toDayNumber } from '~/domain/dates';
import { buildPaySchedule, type PayRuleFields, type PayRules } from '~/domain/ledger';
import { createDeletion, createProfileEdit } from '~/domain/recordChanges';
import type { Account, PayRuleChange, RecordChange } from '~/types/records';

/** The record that holds a set of pay rules: a PayRuleChange, or the Profile when null. */
export type PayRuleTarget = Pick<PayRuleChange, 'id' | 'effectiveDate'> | null;

export interface PayRuleVersion {
  /** Null for the Profile's rules. */
  change: PayRuleChange | null;
  fields: PayRuleFields;
  /** A change is `replaced` when sync delivered a later one with the same effective date. */
  status: 'past' | 'current' | 'upcoming' | 'replaced';
}

/** Returns every set of pay rules, newest first. The Profile's is the last. */
export function listPayRuleVersions(account: Account, today: DayNumber): PayRuleVersion[] {
  const schedule = buildPaySchedule(account.profile, account.payRuleChanges);
  const changes = orderBy(account.payRuleChanges, ['effectiveDate', 'updatedAt'], ['desc', 'desc']);
  return [...changes, null].map((change) => {
    const rules = schedule.find(({ changeId }) => changeId === (change?.id ?? null));
    return { change, fields: change ?? account.profile, status: getStatus(rules, today) };
  });
}

/** Returns the other changes that have `target`'s effective date. */
export function listReplacedChanges(account: Account, target: PayRuleTarget): PayRuleChange[] {
  return account.payRuleChanges.filter(
    (change) => change.effectiveDate === target?.effectiveDate && change.id !== target.id
  );
}

/** Returns the last day of `target`'s rules, or `Infinity` when no later change follows. */
export function getLastEffectiveDay(account: Account, target: PayRuleTarget): DayNumber {
  const startDay = target ? toDayNumber(target.effectiveDate) : -Infinity;
  const laterStartDays = account.payRuleChanges
    .filter((change) => change.id !== target?.id)
    .map((change) => toDayNumber(change.effectiveDate))
    .filter((day) => day > startDay);
  return Math.min(...laterStartDays) - 1;
}

/**
 * Returns the changes that store `fields` in `target`. Another change with the same effective date
 * is deleted, because it would win the tie on a device whose clock is behind.
 */
export function writePayRules(
  account: Account,
  target: PayRuleTarget,
  fields: PayRuleFields
): RecordChange[] {
  if (!target) {
    return [createProfileEdit(account.profile, fields)];
  }
  const { id, effectiveDate } = target;
  return [
    { recordType: 'payRuleChange', record: { ...fields, id, effectiveDate, deleted: false } },
    ...listReplacedChanges(account, target).map((change) =>
      createDeletion('payRuleChange', change)
    ),
  ];
}

function getStatus(rules: PayRules | undefined, today: DayNumber): PayRuleVersion['status'] {
  if (!rules) {
    return 'replaced';
  }
  if (isDayInRange(today, rules)) {
    return 'current';
  }
  return rules.startDay > today ? 'upcoming' : 'past';
}
