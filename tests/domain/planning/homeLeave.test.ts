import { formatEntries } from './support';

import { getRecordRange } from '~/domain/dates';
import { fillUnloggedDays } from '~/domain/planning/homeLeave';
import { applyChanges } from '~/domain/recordChanges';
import { buildAccount, buildLeave, buildTrip, createTestId } from '~/tests/support/builders';

function fillGap(account, startDate, endDate) {
  const gaps = [getRecordRange({ startDate, endDate })];
  return applyChanges(account, fillUnloggedDays(account, gaps, createTestId));
}

describe('fillUnloggedDays', () => {
  test('creates home leave for a gap', () => {
    const account = buildAccount({ trips: [buildTrip()] });

    expect(formatEntries(fillGap(account, '2027-03-15', '2027-03-20'))).toEqual([
      'trip 03-01 03-14',
      'home 03-15 03-20',
    ]);
  });

  test('extends adjacent home leave', () => {
    const account = buildAccount({ leaves: [buildLeave()] });

    expect(formatEntries(fillGap(account, '2027-03-20', '2027-03-22'))).toEqual([
      'home 03-15 03-22',
    ]);
  });

  test('does not extend an adjacent vacation', () => {
    const account = buildAccount({ leaves: [buildLeave({ kind: 'vacation' })] });

    expect(formatEntries(fillGap(account, '2027-03-20', '2027-03-22'))).toEqual([
      'vacation 03-15 03-19',
      'home 03-20 03-22',
    ]);
  });

  test('splits a gap longer than 366 days', () => {
    expect(fillGap(buildAccount(), '2025-01-01', '2026-03-01').leaves).toMatchObject([
      { startDate: '2025-01-01', endDate: '2026-01-01' },
      { startDate: '2026-01-02', endDate: '2026-03-01' },
    ]);
  });
});
