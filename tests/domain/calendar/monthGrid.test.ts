import { buildTestLedger, formatRange, MONDAY, toMonth } from './support';

import { buildMonthGrid } from '~/domain/calendar/monthGrid';
import { buildYearOverview } from '~/domain/calendar/yearOverview';
import { toIsoDate } from '~/domain/dates';
import { buildActivity, buildEvent, buildLeave, buildTrip } from '~/tests/support/builders';

function buildMarch(records = {}, holidays = []) {
  return buildMonthGrid(buildTestLedger(records), holidays, toMonth('2027-03'), MONDAY);
}

function listDates(grid, predicate) {
  return grid.weeks
    .flatMap((week) => week.days)
    .filter(predicate)
    .map(({ day }) => toIsoDate(day));
}

function formatBands({ bands }) {
  return bands.map((band) => `${band.kind} ${formatRange(band)}`);
}

describe('buildMonthGrid', () => {
  it('splits a trip into one band per day type and week', () => {
    const { weeks } = buildMarch({ trips: [buildTrip({ travelOutDays: 1, travelBackDays: 2 })] });

    expect(weeks.slice(0, 2).map(formatBands)).toEqual([
      ['travel 2027-03-01/2027-03-01', 'onBoard 2027-03-02/2027-03-07'],
      ['onBoard 2027-03-08/2027-03-12', 'travel 2027-03-13/2027-03-14'],
    ]);
  });

  it('starts a band again in each week, so that every row names its day type', () => {
    const grid = buildMarch({ trips: [buildTrip()] });

    expect(listDates(grid, (day) => day.isBandStart)).toEqual(['2027-03-01', '2027-03-08']);
  });

  it('gives a gap between entries an unlogged band', () => {
    const { weeks } = buildMarch({
      trips: [buildTrip()],
      leaves: [buildLeave({ startDate: '2027-03-17' })],
    });

    expect(formatBands(weeks[2])).toEqual([
      'unlogged 2027-03-15/2027-03-16',
      'home 2027-03-17/2027-03-19',
    ]);
  });

  it('totals only the days of the month', () => {
    const { totals } = buildMarch({
      trips: [buildTrip({ startDate: '2027-02-20', endDate: '2027-03-29', travelBackDays: 1 })],
      activities: [buildActivity({ startDate: '2027-03-30', endDate: '2027-04-02' })],
    });

    expect(totals).toEqual([
      { kind: 'onBoard', dayCount: 28 },
      { kind: 'travel', dayCount: 1 },
      { kind: 'training', dayCount: 2 },
    ]);
  });

  it('counts an event on each of its days', () => {
    const grid = buildMarch({
      events: [buildEvent({ startDate: '2027-02-27', endDate: '2027-03-02' })],
    });

    expect(listDates(grid, (day) => day.eventCount === 1)).toEqual(['2027-03-01', '2027-03-02']);
  });

  it('marks the period close', () => {
    expect(listDates(buildMarch(), (day) => day.isClose)).toEqual(['2027-03-25']);
  });

  it('marks a holiday on a day of the next month', () => {
    const grid = buildMarch({}, [{ date: '2027-04-02', name: 'Malvinas Day', localName: '' }]);

    expect(listDates(grid, (day) => day.holidayNames.length > 0)).toEqual(['2027-04-02']);
  });
});

describe('buildYearOverview', () => {
  const ledger = buildTestLedger({
    trips: [buildTrip({ startDate: '2026-12-20', endDate: '2027-01-10' })],
    leaves: [buildLeave({ startDate: '2027-01-11', endDate: '2027-03-10' })],
  });
  const overview = buildYearOverview(ledger, 2027, MONDAY);

  it('totals only the days of the year', () => {
    expect(overview.totals).toEqual([
      { kind: 'onBoard', dayCount: 10 },
      { kind: 'home', dayCount: 59 },
    ]);
  });

  it('leaves the days of adjacent months out of a month', () => {
    expect(formatBands(overview.months[0].weeks[0])).toEqual(['onBoard 2027-01-01/2027-01-03']);
  });
});
