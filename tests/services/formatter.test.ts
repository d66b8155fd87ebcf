import { toAmount } from '~/domain/amounts';
import { getRecordRange, toDayNumber } from '~/domain/dates';
import { createFormatter } from '~/services/locale/formatter';
import { AMERICAN_LOCALE, BRITISH_LOCALE, NORWEGIAN_LOCALE } from '~/tests/support/locales';

const british = createFormatter(BRITISH_LOCALE, 2027);
const norwegian = createFormatter(NORWEGIAN_LOCALE, 2027);
const american = createFormatter(AMERICAN_LOCALE, 2027);
const february = getRecordRange({ startDate: '2027-02-07', endDate: '2027-02-25' });

test.each([
  ['20.5', '20.50'],
  ['-1234.56', '−1,234.56'],
  ['1.005', '1.01'],
  ['-1.005', '−1.01'],
  ['-0.004', '0.00'],
])('the amount %s is shown as %s', (amount, expected) => {
  expect(british.formatAmount(toAmount(amount))).toBe(expected);
});

test('a positive change has a plus sign', () => {
  expect(british.formatChange(toAmount('11'))).toBe('+11.00');
});

test('amounts use the phone’s separators', () => {
  expect(norwegian.formatAmount(toAmount('1234.5'))).toBe('1\u00a0234,50');
});

test('an exact amount keeps all of its decimals', () => {
  expect(norwegian.formatExact(toAmount('0.714286'))).toBe('0,714286');
});

test('a short date cannot break between its day and its month', () => {
  expect(norwegian.formatDate(february.endDay)).toBe('25.\u00a0feb.');
});

test('a date in another year includes the year', () => {
  expect(british.formatDate(toDayNumber('2026-12-25'))).toBe('25\u00a0Dec 2026');
});

test('a range within one month names the month once when the day comes first', () => {
  expect(british.formatDayRange(february)).toBe('7–25\u00a0Feb');
});

test('a range follows a locale that puts the month first', () => {
  expect(american.formatDayRange(february)).toBe('Feb\u00a07 – Feb\u00a025');
});

test('a time follows the phone’s 12-hour clock', () => {
  expect(american.formatTime('14:05')).toMatch(/^2:05\sPM$/);
});

test('a timestamp is shown in the phone’s time zone', () => {
  expect(british.formatTimestamp(Date.parse('2027-06-30T23:30:00Z'))).toBe('1 Jul, 00:30');
});
