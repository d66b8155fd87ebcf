import { listRangeEntries } from './days/entries';
import { classifyDays } from './days/segments';
import { createRows } from './rows/createRows';
import {
  createAdjustmentChange,
  createCashOutChange,
  createCreditChange,
  createOpeningChange,
} from './rows/datedChanges';
import { createRunChanges } from './rows/runChanges';
import { getNextClose, listCloses } from './schedule/closes';
import { buildPaySchedule } from './schedule/payRules';
import type { BalanceChange, BalanceKind, Ledger } from './types';

import { toDayNumber, type DayNumber } from '~/domain/dates';
import type { Account, Profile } from '~/types/records';

/** Derives the ledger from the records. The cost grows with records and periods, not with days. */
export function buildLedger(account: Account, today: DayNumber): Ledger {
  const { profile } = account;
  const schedule = buildPaySchedule(profile, account.payRuleChanges);
  const entries = listRangeEntries(account);
  const segments = classifyDays(entries);
  const transactions = [
    ...account.adjustments.map(createAdjustmentChange),
    ...account.cashOuts.map(createCashOutChange),
  ];

  let firstEntryDay = segments[0]?.startDay ?? Infinity;
  let lastEntryDay = segments[segments.length - 1]?.endDay ?? -Infinity;
  for (const { day } of transactions) {
    firstEntryDay = Math.min(firstEntryDay, day);
    lastEntryDay = Math.max(lastEntryDay, day);
  }
  const openingDay = getOpeningDay(profile, firstEntryDay);
  const horizonDay = getNextClose(schedule, Math.max(today, lastEntryDay));

  const closeDays = listCloses(schedule, { startDay: openingDay + 1, endDay: horizonDay });
  const sharedEndDays = [...closeDays, today];
  const runEndDays = {
    daysOff: listRunEndDays('daysOff', transactions, sharedEndDays),
    vacation: listRunEndDays('vacation', transactions, sharedEndDays),
  };

  const rows = createRows(
    [
      createOpeningChange(profile, 'daysOff', openingDay),
      createOpeningChange(profile, 'vacation', openingDay),
      ...createRunChanges(segments, schedule, openingDay, runEndDays),
      ...transactions.filter((transaction) => transaction.day > openingDay),
      ...closeDays.map((closeDay) => createCreditChange(schedule, closeDay)),
    ],
    today
  );

  return {
    account,
    today,
    openingDay,
    nextCloseDay: getNextClose(schedule, today),
    horizonDay,
    schedule,
    entries,
    segments,
    rows,
    rowsByBalance: {
      daysOff: rows.filter((row) => row.balance === 'daysOff'),
      vacation: rows.filter((row) => row.balance === 'vacation'),
    },
  };
}

function getOpeningDay(profile: Profile, firstEntryDay: DayNumber): DayNumber {
  const profileDay = toDayNumber(profile.openingDate);
  return profile.openingFromPayslip ? profileDay : Math.min(profileDay, firstEntryDay - 1);
}

function listRunEndDays(
  balance: BalanceKind,
  transactions: readonly BalanceChange[],
  sharedEndDays: readonly DayNumber[]
): DayNumber[] {
  return transactions
    .filter((transaction) => transaction.balance === balance)
    .map((transaction) => transaction.day)
    .concat(sharedEndDays)
    .sort((first, second) => first - second);
}
