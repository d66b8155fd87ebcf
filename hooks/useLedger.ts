import { useAccount } from './useAccount';
import { useToday } from './useToday';

import type { DayNumber } from '~/domain/dates';
import { buildLedger, type Ledger } from '~/domain/ledger';
import type { Account } from '~/types/records';

/** Weak keys release a ledger together with its account, on an edit and on sign-out. */
const ledgerByAccount = new WeakMap<Account, Ledger>();

/** Returns the ledger of the signed-in account. All callers share one build per account and day. */
export function useLedger(): Ledger {
  return getCachedLedger(useAccount(), useToday());
}

function getCachedLedger(account: Account, today: DayNumber): Ledger {
  const cachedLedger = ledgerByAccount.get(account);
  if (cachedLedger?.today === today) {
    return cachedLedger;
  }
  const ledger = buildLedger(account, today);
  ledgerByAccount.set(account, ledger);
  return ledger;
}
