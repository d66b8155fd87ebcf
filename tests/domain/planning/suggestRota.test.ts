import { toDayNumber, toIsoDate } from '~/domain/dates';
import { suggestFirstDay, suggestPattern } from '~/domain/planning/rota/suggestRota';
import { buildAccount, buildLeave, buildTrip } from '~/tests/support/builders';

const TODAY = toDayNumber('2027-03-10');

describe('suggestFirstDay', () => {
  test('is today without a rota', () => {
    expect(suggestFirstDay(buildAccount(), TODAY)).toBe(TODAY);
  });

  test('is the day after the last home leave', () => {
    const account = buildAccount({ trips: [buildTrip()], leaves: [buildLeave()] });

    expect(toIsoDate(suggestFirstDay(account, TODAY))).toBe('2027-03-20');
  });

  test('is the start of a last trip that has no leave after it', () => {
    const account = buildAccount({ trips: [buildTrip()] });

    expect(toIsoDate(suggestFirstDay(account, TODAY))).toBe('2027-03-01');
  });
});

describe('suggestPattern', () => {
  const travel = { travelOutDays: 1, travelBackDays: 1 };

  test('recognises a preset with travel taken from the days off', () => {
    const trips = [
      buildTrip({ startDate: '2027-01-15', endDate: '2027-02-06', ...travel }),
      buildTrip({ startDate: '2027-02-26', endDate: '2027-03-20', ...travel }),
    ];

    expect(suggestPattern(buildAccount({ trips }))).toEqual({
      daysOn: 21,
      daysOff: 21,
      travelSource: 'daysOff',
      ...travel,
    });
  });

  test('recognises a preset with travel taken from the days on', () => {
    const trips = [buildTrip(travel)];

    expect(suggestPattern(buildAccount({ trips }))).toMatchObject({
      daysOn: 14,
      travelSource: 'daysOn',
    });
  });

  test('derives a custom pattern from the last two trips', () => {
    const trips = [
      buildTrip({ startDate: '2027-03-01', endDate: '2027-03-10' }),
      buildTrip({ startDate: '2027-03-16', endDate: '2027-03-25' }),
    ];

    expect(suggestPattern(buildAccount({ trips }))).toMatchObject({ daysOn: 10, daysOff: 5 });
  });

  test('falls back to 2/2 when the last two trips are years apart', () => {
    const trips = [buildTrip({ startDate: '2024-03-01', endDate: '2024-03-10' }), buildTrip()];

    expect(suggestPattern(buildAccount({ trips }))).toMatchObject({ daysOn: 14, daysOff: 14 });
  });
});
