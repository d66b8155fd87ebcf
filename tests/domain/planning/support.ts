import { listDayEntries } from '~/domain/planning/dayEntries';
import { applyChanges } from '~/domain/recordChanges';

/** Returns the account after a `ready` result. Throws for a `blocked` one. */
export function applyResult(account, result) {
  if (result.status !== 'ready') throw new Error(`result is blocked: ${result.problem.code}`);
  return applyChanges(account, result.changes);
}

/** Formats each entry as "kind MM-DD MM-DD", in date order. */
export function formatEntries(account) {
  return listDayEntries(account).map(({ recordType, record }) => {
    const kind = recordType === 'trip' ? 'trip' : record.kind;
    return `${kind} ${record.startDate.slice(5)} ${record.endDate.slice(5)}`;
  });
}
