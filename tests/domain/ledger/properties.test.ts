import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { accountArbitrary, dayArbitrary } from './arbitraries';

import { buildLedgerDayByDay } from '~/benchmarks/domain/dayByDayLedger';
import { HALF_DAY, toDecimalString, type Amount } from '~/domain/amounts';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import {
  BALANCE_KINDS,
  buildLedger,
  getBalance,
  getLowestBalance,
  getSafeCashOut,
  listCloseBalances,
  listPeriods,
  summarizePeriod,
  type Ledger,
} from '~/domain/ledger';
import { buildCashOut } from '~/tests/support/builders';
import { LIST_KEYS } from '~/types/records';

function assertForAllLedgers(check: (ledger: Ledger) => void) {
  fc.assert(
    fc.property(accountArbitrary, dayArbitrary, (account, today) =>
      check(buildLedger(account, today))
    ),
    { seed: 20270310, numRuns: 300 }
  );
}

test('the rows through today sum to the current balance', () => {
  assertForAllLedgers((ledger) => {
    fc.pre(ledger.today >= ledger.openingDay);
    for (const balance of BALANCE_KINDS) {
      const pastRows = ledger.rowsByBalance[balance].filter((row) => !row.isPlanned);
      expect(sumBy(pastRows, 'amount')).toBe(getBalance(ledger, balance, ledger.today));
    }
  });
});

test("each period's summary adds up to its closing balance", () => {
  assertForAllLedgers((ledger) => {
    fc.pre(ledger.today >= ledger.openingDay);
    for (const period of listPeriods(ledger)) {
      for (const balance of BALANCE_KINDS) {
        const { broughtForward, earned, used, cashedOut, adjusted, closingBalance } =
          summarizePeriod(ledger, balance, period);
        expect(broughtForward + earned + used + cashedOut + adjusted).toBe(closingBalance);
      }
    }
  });
});

test('the order of the records does not matter', () => {
  assertForAllLedgers(({ account, today, rows }) => {
    const reversedLists = Object.values(LIST_KEYS).map((key) => [key, [...account[key]].reverse()]);
    const reversedAccount = { ...account, ...Object.fromEntries(reversedLists) };
    expect(buildLedger(reversedAccount, today).rows).toEqual(rows);
  });
});

describe('when today is a counted date', () => {
  function isNegativeAfterCashOut({ account, today }: Ledger, amount: Amount) {
    const cashOut = buildCashOut({ date: toIsoDate(today), days: toDecimalString(amount) });
    const ledger = buildLedger({ ...account, cashOuts: [...account.cashOuts, cashOut] }, today);
    return (
      getBalance(ledger, 'daysOff', today) < 0 ||
      listCloseBalances(ledger, 'daysOff', today).some((close) => close.balance < 0)
    );
  }

  test('cashing out a positive safe figure keeps today and every future close at or above zero', () => {
    assertForAllLedgers((ledger) => {
      const { amount } = getSafeCashOut(ledger);
      fc.pre(ledger.today > ledger.openingDay && amount > 0);
      expect(isNegativeAfterCashOut(ledger, amount)).toBe(false);
    });
  });

  test('cashing out half a day more takes one of them below zero', () => {
    assertForAllLedgers((ledger) => {
      fc.pre(ledger.today > ledger.openingDay);
      expect(isNegativeAfterCashOut(ledger, getSafeCashOut(ledger).amount + HALF_DAY)).toBe(true);
    });
  });
});

describe('a day-by-day calculation gives the same', () => {
  function buildExpected(ledger: Ledger) {
    return buildLedgerDayByDay(ledger.account, toIsoDate(ledger.today));
  }

  test('rows', () => {
    assertForAllLedgers((ledger) => {
      const rows = ledger.rows.map((row) => ({ ...row, date: toIsoDate(row.day) }));
      expect(rows).toMatchObject(buildExpected(ledger).rows);
    });
  });

  test('balances on every date', () => {
    assertForAllLedgers((ledger) => {
      const { balancesByDate } = buildExpected(ledger);
      const balances = [...balancesByDate.keys()].map(toDayNumber).map((day) => ({
        daysOff: getBalance(ledger, 'daysOff', day),
        vacation: getBalance(ledger, 'vacation', day),
      }));
      expect(balances).toEqual([...balancesByDate.values()]);
    });
  });

  test('lowest balance', () => {
    assertForAllLedgers((ledger) => {
      fc.pre(ledger.horizonDay >= ledger.openingDay);
      const dailyBalances = [...buildExpected(ledger).balancesByDate.values()];
      const range = { startDay: ledger.openingDay, endDay: ledger.horizonDay };
      expect(getLowestBalance(ledger, 'daysOff', range).balance).toBe(
        Math.min(...dailyBalances.map((balances) => balances.daysOff))
      );
    });
  });

  test('next close', () => {
    assertForAllLedgers((ledger) => {
      expect(toIsoDate(ledger.nextCloseDay)).toBe(buildExpected(ledger).nextCloseDate);
    });
  });

  test('safe cash-out', () => {
    assertForAllLedgers((ledger) => {
      expect(getSafeCashOut(ledger).amount).toBe(buildExpected(ledger).safeCashOut);
    });
  });
});
