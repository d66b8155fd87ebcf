import { useMemo } from 'react';

import type { Amount } from '~/domain/amounts';
import type { DayNumber } from '~/domain/dates';
import {
  BALANCE_KINDS,
  getBalance,
  getSafeCashOut,
  type BalanceKind,
  type SafeCashOut,
} from '~/domain/ledger';
import { getRotaStatus, type RotaStatus } from '~/domain/rotaStatus';
import { useLedger } from '~/hooks/useLedger';

export interface BalanceFigures {
  balance: BalanceKind;
  current: Amount;
  atNextClose: Amount;
}

interface HomeFigures {
  /** Null until the account has a trip, leave or activity. */
  rotaStatus: RotaStatus | null;
  balances: BalanceFigures[];
  safeCashOut: SafeCashOut;
  nextCloseDay: DayNumber;
}

export function useHomeFigures(): HomeFigures {
  const ledger = useLedger();
  return useMemo(
    () => ({
      rotaStatus: ledger.entries.length > 0 ? getRotaStatus(ledger) : null,
      balances: BALANCE_KINDS.map((balance) => ({
        balance,
        current: getBalance(ledger, balance, ledger.today),
        atNextClose: getBalance(ledger, balance, ledger.nextCloseDay),
      })),
      safeCashOut: getSafeCashOut(ledger),
      nextCloseDay: ledger.nextCloseDay,
    }),
    [ledger]
  );
}
