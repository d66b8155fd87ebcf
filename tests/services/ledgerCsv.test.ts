import { parse } from 'papaparse';

import { toDayNumber } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { buildLedgerCsv } from '~/services/export/ledgerCsv';
import { buildAccount, buildAdjustment, buildTrip } from '~/tests/support/builders';

function buildCsv(accountFields, { decimalSeparator = '.', today = '2027-03-20' } = {}) {
  const { rows } = buildLedger(buildAccount(accountFields), toDayNumber(today));
  const entryRows = rows.filter(({ sourceType }) => sourceType !== 'opening');
  return buildLedgerCsv(entryRows, decimalSeparator);
}

const buildAdjustmentCsv = (fields, options) =>
  buildCsv({ adjustments: [buildAdjustment(fields)] }, options);
const getFirstDataLine = (csv) => csv.split('\r\n')[1];
const parseFirstRow = (csv) => parse(csv, { header: true, delimiter: ',' }).data[0];

test('starts with a UTF-8 byte order mark', () => {
  expect([...Buffer.from(buildCsv({})).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('has only the header when there are no rows', () => {
  expect(buildCsv({})).toBe(
    '\uFEFFDate,Balance,Reason,Change,Running balance,First day,Days,Per day,Planned,Note\r\n'
  );
});

test('writes a run with its workings and note', () => {
  const csv = buildCsv({ profile: { accrualRate: '1.5' }, trips: [buildTrip({ note: 'Brent' })] });

  expect(getFirstDataLine(csv)).toBe('2027-03-14,Days off,On board,21,21,2027-03-01,14,1.5,,Brent');
});

test('marks a row after today as planned', () => {
  expect(parseFirstRow(buildAdjustmentCsv({}, { today: '2027-03-19' })).Planned).toBe('Yes');
});

test('keeps −5 a number and a reason that starts with = inert', () => {
  const csv = buildAdjustmentCsv({ amount: '-5', reason: '=Kurs, Ålesund "A"' });

  expect(getFirstDataLine(csv)).toBe(`2027-03-20,Days off,"'=Kurs, Ålesund ""A""",-5,-5,,,,,`);
});

test('uses semicolons and unrounded decimal commas where the locale has a decimal comma', () => {
  const csv = buildAdjustmentCsv({ amount: '-1234.567891' }, { decimalSeparator: ',' });

  expect(getFirstDataLine(csv)).toBe(
    '2027-03-20;Days off;Payroll correction;-1234,567891;-1234,567891;;;;;'
  );
});

test.each([
  ['+1+1', "'+1+1"],
  ['-5', "'-5"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1', "\t'=1+1"],
  ['＝1+1', "'＝1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['Course;=1+1', "Course;'=1+1"],
  ['Course\n=1+1', "Course\n'=1+1"],
])('escapes the formula in %j', (reason, expectedReason) => {
  expect(parseFirstRow(buildAdjustmentCsv({ reason })).Reason).toBe(expectedReason);
});

test('escapes a formula in a note', () => {
  expect(parseFirstRow(buildCsv({ trips: [buildTrip({ note: '=A1' })] })).Note).toBe("'=A1");
});

test('leaves formula characters inside a sentence unchanged', () => {
  const reason = 'Hand-over, -2 days + 1 = fixed 🚢';

  expect(parseFirstRow(buildAdjustmentCsv({ reason })).Reason).toBe(reason);
});
