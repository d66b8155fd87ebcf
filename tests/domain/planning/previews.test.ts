import { toDecimalString } from '~/domain/amounts';
import { toDayNumber, toIsoDate } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { moveCrewChange } from '~/domain/planning/moveCrewChange';
import { previewMove } from '~/domain/planning/previewMove';
import { planRota } from '~/domain/planning/rota/planRota';
import { previewRota } from '~/domain/planning/rota/previewRota';
import { getBreakEvenRate } from '~/domain/planning/rota/rotaPattern';
import { buildAccount, buildLeave, buildTrip, createTestId } from '~/tests/support/builders';

const TODAY = toDayNumber('2027-03-10');
const TWO_THREE = {
  daysOn: 14,
  daysOff: 21,
  travelOutDays: 0,
  travelBackDays: 0,
  travelSource: 'daysOff',
};

function formatBalance({ day, balance }) {
  return `${toIsoDate(day)} ${toDecimalString(balance)}`;
}

describe('previewRota', () => {
  function previewYear(accrualRate, pattern = TWO_THREE) {
    const account = buildAccount({ profile: { accrualRate } });
    const firstDay = toDayNumber('2027-03-01');
    const plan = { pattern, firstDay, monthCount: 12, existingEntries: 'keep' };
    const { changes } = planRota(account, plan, createTestId);
    return previewRota(buildLedger(account, TODAY), plan, changes, 1);
  }

  test('a 2/3 rota without travel days at rate 1.5 returns to 0 after every cycle', () => {
    expect(previewYear('1.5').cycles.map((cycle) => cycle.closingBalance)).toEqual(
      Array(11).fill(0)
    );
  });

  test('a 2/3 rota at rate 1 loses 7 days a cycle', () => {
    expect(toDecimalString(previewYear('1').cycles[3].change)).toBe('-7');
  });

  test('finds the lowest balance and its day', () => {
    expect(formatBalance(previewYear('1').lowestBalance)).toBe('2028-03-19 -77');
  });

  test('the break-even rate never lets the balance fall below zero', () => {
    const pattern = { ...TWO_THREE, travelOutDays: 1, travelBackDays: 1 };
    const accrualRate = toDecimalString(getBreakEvenRate(pattern).rate);

    expect(formatBalance(previewYear(accrualRate, pattern).lowestBalance)).toBe('2027-03-01 0');
  });
});

describe('previewMove', () => {
  const trip = buildTrip();
  const account = buildAccount({
    profile: { accrualRate: '1.5' },
    trips: [trip, buildTrip({ startDate: '2027-04-05', endDate: '2027-04-18' })],
    leaves: [buildLeave({ endDate: '2027-04-04' })],
  });

  function previewDelay(mode) {
    const move = { trip, edge: 'end', offsetDays: 2, mode };
    const { changes } = moveCrewChange(account, move, createTestId);
    const { before, after } = previewMove(buildLedger(account, TODAY), trip.id, changes);
    return [before.endBalance, after.endBalance].map(formatBalance);
  }

  test('two extra days on board, absorbed by the leave, add 5 by the end of that leave', () => {
    expect(previewDelay('absorb')).toEqual(['2027-04-04 0', '2027-04-04 5']);
  });

  test('two extra days on board add 3 when the leave moves too', () => {
    expect(previewDelay('shift')).toEqual(['2027-04-04 0', '2027-04-06 3']);
  });
});
