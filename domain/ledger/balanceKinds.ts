import type { BalanceKind } from './types';

import type { RecordChange } from '~/types/records';

export const BALANCE_KINDS = ['daysOff', 'vacation'] as const satisfies BalanceKind[];

type Entry = RecordChange<'trip' | 'leave' | 'activity' | 'cashOut' | 'adjustment'>;

/** Returns the one balance that a record can change. */
export function getAffectedBalance({ recordType, record }: Entry): BalanceKind {
  if (recordType === 'adjustment') {
    return record.balance;
  }
  return recordType === 'leave' && record.kind === 'vacation' ? 'vacation' : 'daysOff';
}
