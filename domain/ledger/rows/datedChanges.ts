import { toAmount } from '~/domain/amounts';
import { toDayNumber, type DayNumber } from '~/domain/dates';
import { getPayRules, type PaySchedule } from '~/domain/ledger/schedule/payRules';
import type { BalanceChange, BalanceKind } from '~/domain/ledger/types';
import type { Adjustment, CashOut, Profile } from '~/types/records';

export function createOpeningChange(
  profile: Profile,
  balance: BalanceKind,
  openingDay: DayNumber
): BalanceChange {
  return {
    day: openingDay,
    balance,
    amount: toAmount(balance === 'daysOff' ? profile.openingDaysOff : profile.openingVacation),
    reason: 'opening',
    note: '',
    sourceType: 'opening',
    sourceId: null,
    run: null,
  };
}

export function createAdjustmentChange(adjustment: Adjustment): BalanceChange {
  return {
    day: toDayNumber(adjustment.date),
    balance: adjustment.balance,
    amount: toAmount(adjustment.amount),
    reason: 'adjustment',
    note: adjustment.reason,
    sourceType: 'adjustment',
    sourceId: adjustment.id,
    run: null,
  };
}

export function createCashOutChange(cashOut: CashOut): BalanceChange {
  return {
    day: toDayNumber(cashOut.date),
    balance: 'daysOff',
    amount: -toAmount(cashOut.days),
    reason: 'cashOut',
    note: cashOut.note,
    sourceType: 'cashOut',
    sourceId: cashOut.id,
    run: null,
  };
}

export function createCreditChange(schedule: PaySchedule, closeDay: DayNumber): BalanceChange {
  return {
    day: closeDay,
    balance: 'vacation',
    amount: getPayRules(schedule, closeDay).vacationPerPeriod,
    reason: 'periodCredit',
    note: '',
    sourceType: 'periodCredit',
    sourceId: null,
    run: null,
  };
}
