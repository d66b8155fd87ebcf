import { toIsoDate, type DayNumber } from '~/domain/dates';
import type { Account } from '~/types/records';

/** Returns every record in the input format of `npm run ledger`. */
export function buildRecordsJson(account: Account, today: DayNumber): string {
  return `${JSON.stringify({ today: toIsoDate(today), account }, null, 2)}\n`;
}
