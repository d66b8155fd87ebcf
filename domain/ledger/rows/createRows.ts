import type { DayNumber } from '~/domain/dates';
import { compareIds } from '~/domain/ledger/ordering';
import type { BalanceChange, LedgerRow, SourceType } from '~/domain/ledger/types';

const ORDER_WITHIN_DAY: Record<SourceType, number> = {
  opening: 0,
  trip: 1,
  leave: 1,
  activity: 1,
  adjustment: 2,
  cashOut: 3,
  periodCredit: 4,
};

/** Orders `changes` and adds running balances. Changes of zero are left out, except openings. */
export function createRows(changes: readonly BalanceChange[], today: DayNumber): LedgerRow[] {
  const totals = { daysOff: 0, vacation: 0 };
  return changes
    .filter((change) => change.amount !== 0 || change.sourceType === 'opening')
    .sort(compareChanges)
    .map((change) => {
      totals[change.balance] += change.amount;
      // A spread here doubles the ledger's memory, so the fields are listed.
      return {
        day: change.day,
        balance: change.balance,
        amount: change.amount,
        reason: change.reason,
        note: change.note,
        sourceType: change.sourceType,
        sourceId: change.sourceId,
        run: change.run,
        runningBalance: totals[change.balance],
        isPlanned: change.day > today,
      };
    });
}

function compareChanges(first: BalanceChange, second: BalanceChange): number {
  return (
    first.day - second.day ||
    ORDER_WITHIN_DAY[first.sourceType] - ORDER_WITHIN_DAY[second.sourceType] ||
    // The opening rows have no id. Their balance names order them: `daysOff` before `vacation`.
    compareIds(first.sourceId ?? first.balance, second.sourceId ?? second.balance)
  );
}
