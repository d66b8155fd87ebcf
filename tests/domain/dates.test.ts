import {
  fromDateParts,
  getDateParts,
  getDayCount,
  getDayInTimeZone,
  getDaysInMonth,
  getRecordRange,
  getWeekday,
  intersectRanges,
  isIsoDate,
  toDayNumber,
  toIsoDate,
} from '~/domain/dates';

test('a day number counts days from 1 January 1970', () => {
  expect(toDayNumber('1970-02-01')).toBe(31);
});

test('the day after 28 February is the 29th in a leap year', () => {
  expect(toIsoDate(toDayNumber('2028-02-28') + 1)).toBe('2028-02-29');
});

test('date parts use 1 for January', () => {
  expect(getDateParts(toDayNumber('2027-01-31'))).toEqual({ year: 2027, month: 1, dayOfMonth: 31 });
});

test('month 13 is January of the next year', () => {
  expect(toIsoDate(fromDateParts(2027, 13, 5))).toBe('2028-01-05');
});

test.each([
  [2027, 2, 28],
  [2028, 2, 29],
  [2000, 2, 29],
  [2027, 12, 31],
])('year %i, month %i has %i days', (year, month, expectedCount) => {
  expect(getDaysInMonth(year, month)).toBe(expectedCount);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday(toDayNumber('2027-03-07'))).toBe(0);
});

test('a range includes both of its ends', () => {
  expect(getDayCount(getRecordRange({ startDate: '2027-03-01', endDate: '2027-03-14' }))).toBe(14);
});

test('ranges that share one day intersect in that day', () => {
  const intersection = intersectRanges({ startDay: 1, endDay: 5 }, { startDay: 5, endDay: 9 });
  expect(intersection).toEqual({ startDay: 5, endDay: 5 });
});

test('adjacent ranges do not intersect', () => {
  expect(intersectRanges({ startDay: 1, endDay: 5 }, { startDay: 6, endDay: 9 })).toBeNull();
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '01/03/2027', '2027-03-01T00:00:00Z', ''])(
  '"%s" is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  }
);

test.each([
  ['2027-03-10T10:00:00Z', 'Pacific/Kiritimati', '2027-03-11'],
  ['2027-03-10T09:59:59Z', 'Pacific/Honolulu', '2027-03-09'],
  ['2027-06-30T23:00:00Z', 'Europe/London', '2027-07-01'],
])('at %s the date in %s is %s', (timestamp, timeZone, expectedDate) => {
  expect(toIsoDate(getDayInTimeZone(Date.parse(timestamp), timeZone))).toBe(expectedDate);
});
