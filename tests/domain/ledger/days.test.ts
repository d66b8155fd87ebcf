import { buildTestLedger, formatRange, parseRange } from './support';

import { toDayNumber } from '~/domain/dates';
import {
  findClashes,
  findOverlaps,
  findSegment,
  listSegments,
  listUnloggedGaps,
  type DaySegment,
} from '~/domain/ledger';
import { buildActivity, buildLeave, buildTrip } from '~/tests/support/builders';

const TODAY = '2027-03-31';
const trip = buildTrip({
  startDate: '2027-03-01',
  endDate: '2027-03-14',
  travelOutDays: 2,
  travelBackDays: 1,
});
const leave = buildLeave({ startDate: '2027-03-15', endDate: '2027-03-19' });

function formatSegments(segments: readonly DaySegment[]) {
  return segments.map((segment) => `${formatRange(segment)} ${segment.dayType}`);
}

describe('day types', () => {
  test('travel days are the first and last days of a trip', () => {
    expect(formatSegments(buildTestLedger(TODAY, { trips: [trip] }).segments)).toEqual([
      '2027-03-01..2027-03-02 travel',
      '2027-03-03..2027-03-13 onBoard',
      '2027-03-14..2027-03-14 travel',
    ]);
  });

  test('overlapping entries give way in the order vacation, home leave, activity, on board', () => {
    const ledger = buildTestLedger(TODAY, {
      trips: [buildTrip({ startDate: '2027-03-04', endDate: '2027-03-05' })],
      activities: [buildActivity({ startDate: '2027-03-03', endDate: '2027-03-05' })],
      leaves: [
        buildLeave({ startDate: '2027-03-02', endDate: '2027-03-05' }),
        buildLeave({ startDate: '2027-03-01', endDate: '2027-03-06', kind: 'vacation' }),
      ],
    });
    expect(formatSegments(ledger.segments)).toEqual([
      '2027-03-01..2027-03-01 vacation',
      '2027-03-02..2027-03-02 homeLeave',
      '2027-03-03..2027-03-03 activity',
      '2027-03-04..2027-03-05 onBoard',
      '2027-03-06..2027-03-06 vacation',
    ]);
  });

  test("one trip's travel day takes priority over another's day on board", () => {
    const laterTrip = buildTrip({
      startDate: '2027-03-10',
      endDate: '2027-03-20',
      travelOutDays: 1,
    });
    const { segments } = buildTestLedger(TODAY, { trips: [trip, laterTrip] });
    expect(findSegment(segments, toDayNumber('2027-03-10'))?.dayType).toBe('travel');
  });

  test('between entries of one type, the earlier start takes the day', () => {
    const earlierLeave = buildLeave({ startDate: '2027-03-14', endDate: '2027-03-16' });
    const { segments } = buildTestLedger(TODAY, { leaves: [leave, earlierLeave] });
    expect(findSegment(segments, toDayNumber('2027-03-16'))?.entry.record).toBe(earlierLeave);
  });

  test('an unlogged day has no segment', () => {
    const { segments } = buildTestLedger(TODAY, { trips: [trip] });
    expect(findSegment(segments, toDayNumber('2027-03-15'))).toBeNull();
  });

  test('a range lists every segment that it touches', () => {
    const { segments } = buildTestLedger(TODAY, { trips: [trip], leaves: [leave] });
    expect(formatSegments(listSegments(segments, parseRange('2027-03-14', '2027-03-15')))).toEqual([
      '2027-03-14..2027-03-14 travel',
      '2027-03-15..2027-03-19 homeLeave',
    ]);
  });

  test('days before the opening payslip are still classified', () => {
    const profile = { openingDate: '2027-03-25', openingFromPayslip: true };
    const { segments } = buildTestLedger(TODAY, { profile, leaves: [leave] });
    expect(formatSegments(segments)).toEqual(['2027-03-15..2027-03-19 homeLeave']);
  });
});

describe('clashes and overlaps', () => {
  const { entries } = buildTestLedger(TODAY, { trips: [trip], leaves: [leave] });

  test('a range clashes with every entry that shares a day with it', () => {
    const clashes = findClashes(entries, parseRange('2027-03-14', '2027-03-15'));
    expect(clashes.map((entry) => entry.record)).toEqual([trip, leave]);
  });

  test('a record does not clash with itself', () => {
    expect(findClashes(entries, parseRange('2027-03-02', '2027-03-10'), trip.id)).toEqual([]);
  });

  test('adjacent entries do not overlap', () => {
    expect(findOverlaps(entries)).toEqual([]);
  });

  test('each entry inside a longer one is reported with the shared days', () => {
    const ledger = buildTestLedger(TODAY, {
      trips: [trip],
      leaves: [
        buildLeave({ startDate: '2027-03-03', endDate: '2027-03-04' }),
        buildLeave({ startDate: '2027-03-12', endDate: '2027-03-20' }),
      ],
    });
    expect(findOverlaps(ledger.entries).map(formatRange)).toEqual([
      '2027-03-03..2027-03-04',
      '2027-03-12..2027-03-14',
    ]);
  });
});

describe('unlogged gaps', () => {
  test('an account without entries has none', () => {
    expect(listUnloggedGaps(buildTestLedger(TODAY))).toEqual([]);
  });

  test('the days from the last entry through today are a gap', () => {
    const gaps = listUnloggedGaps(buildTestLedger(TODAY, { trips: [trip] }));
    expect(gaps.map(formatRange)).toEqual(['2027-03-15..2027-03-31']);
  });

  test('the days between planned entries are a gap', () => {
    const plannedLeave = buildLeave({ startDate: '2027-03-18', endDate: '2027-03-20' });
    const ledger = buildTestLedger('2027-03-05', { trips: [trip], leaves: [plannedLeave] });
    expect(listUnloggedGaps(ledger).map(formatRange)).toEqual(['2027-03-15..2027-03-17']);
  });

  test('with an opening payslip, gaps start on the day after it', () => {
    const profile = { openingDate: '2027-02-25', openingFromPayslip: true };
    const ledger = buildTestLedger('2027-03-05', { profile, trips: [trip] });
    expect(listUnloggedGaps(ledger).map(formatRange)).toEqual(['2027-02-26..2027-02-28']);
  });
});
