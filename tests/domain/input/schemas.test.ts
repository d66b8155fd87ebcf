import { z } from 'zod';

import {
  accrualRateSchema,
  adjustmentAmountSchema,
  cashOutDaysSchema,
  checkDateRange,
  checkTravelDays,
  closeDayOfMonthSchema,
  dateSchema,
  emailSchema,
  newPasswordSchema,
  noteSchema,
  optionalAmountSchema,
  passwordSchema,
  periodDaysSchema,
  reasonSchema,
  signedAmountSchema,
  titleSchema,
  vacationPerPeriodSchema,
} from '~/domain/input';

function getErrorCode(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('numbers', () => {
  test.each([
    ['2.08', '2.08'],
    ['2,08', '2.08'],
    ['2\u066b08', '2.08'],
    ['  12 ', '12'],
    ['\u00a012\u00a0', '12'],
    ['-3', '-3'],
    ['−3,5', '-3.5'],
    [',5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['-0', '0'],
    ['1.50000000', '1.5'],
    ['-9999', '-9999'],
  ])('"%s" is read as %s', (text, expectedValue) => {
    expect(signedAmountSchema.parse(text)).toBe(expectedValue);
  });

  test.each([
    ['', 'numberRequired'],
    ['-', 'numberRequired'],
    ['2 days', 'numberInvalidCharacter'],
    ['1e3', 'numberInvalidCharacter'],
    ['1 234', 'numberInvalidCharacter'],
    ['--1', 'numberInvalidCharacter'],
    ['1,2,3', 'numberMultipleSeparators'],
    ['1,234.5', 'numberMultipleSeparators'],
    ['0.1234567', 'numberTooManyDecimals'],
    ['9999.000001', 'numberOutOfRange'],
    ['-10000', 'numberOutOfRange'],
  ])('"%s" is refused as %s', (text, expectedCode) => {
    expect(getErrorCode(signedAmountSchema, text)).toBe(expectedCode);
  });

  test.each([
    ['accrualRateOutOfRange', '2.000001', accrualRateSchema],
    ['accrualRateOutOfRange', '-1', accrualRateSchema],
    ['numberNegative', '-0.5', vacationPerPeriodSchema],
    ['numberNotPositive', '0', cashOutDaysSchema],
    ['numberNotHalfStep', '1.25', cashOutDaysSchema],
    ['numberInvalidCharacter', 'two', cashOutDaysSchema],
    ['numberZero', '0,00', adjustmentAmountSchema],
    ['numberNotInteger', '28.5', periodDaysSchema],
    ['periodDaysOutOfRange', '63', periodDaysSchema],
    ['closeDayOutOfRange', '0', closeDayOfMonthSchema],
  ])('a field reports %s for "%s"', (expectedCode, text, schema) => {
    expect(getErrorCode(schema, text)).toBe(expectedCode);
  });

  test('a blank optional amount is null', () => {
    expect(optionalAmountSchema.parse(' ')).toBeNull();
  });

  test('a whole-number field gives a number', () => {
    expect(periodDaysSchema.parse(' 28 ')).toBe(28);
  });
});

describe('text', () => {
  test('an emoji counts as one character', () => {
    expect(noteSchema.safeParse('🚢'.repeat(500)).success).toBe(true);
  });

  test.each([
    ['noteTooLong', noteSchema, 'a'.repeat(501)],
    ['textInvalidCharacter', noteSchema, 'a\0'],
    ['textInvalidCharacter', noteSchema, 'a\ud83d'],
    ['reasonRequired', reasonSchema, '  '],
    ['titleRequired', titleSchema, ''],
    ['titleTooLong', titleSchema, 'a'.repeat(101)],
    ['emailRequired', emailSchema, ' '],
    ['emailInvalid', emailSchema, 'crew@example'],
    ['emailInvalid', emailSchema, 'crew@example,com'],
    ['passwordRequired', passwordSchema, ''],
    ['passwordTooShort', newPasswordSchema, '🚢'.repeat(7)],
    ['passwordTooLong', newPasswordSchema, 'a'.repeat(129)],
  ])('a field reports %s', (expectedCode, schema, text) => {
    expect(getErrorCode(schema, text)).toBe(expectedCode);
  });

  test('an e-mail address is trimmed and lower-cased', () => {
    expect(emailSchema.parse(' Crew@Example.com ')).toBe('crew@example.com');
  });

  test('a password keeps its spaces', () => {
    expect(newPasswordSchema.parse(' password ')).toBe(' password ');
  });
});

describe('dates', () => {
  const tripSchema = z
    .object({
      startDate: dateSchema,
      endDate: dateSchema,
      travelOutDays: z.number().default(0),
      travelBackDays: z.number().default(0),
    })
    .superRefine(checkDateRange)
    .superRefine(checkTravelDays);

  test.each([
    ['dateInvalid', { startDate: '2027-02-30', endDate: '2027-03-05' }],
    ['dateOutOfRange', { startDate: '1999-12-31', endDate: '2000-01-05' }],
    ['dateOutOfRange', { startDate: '2099-12-31', endDate: '2100-01-01' }],
    ['endBeforeStart', { startDate: '2027-03-02', endDate: '2027-03-01' }],
    ['rangeTooLong', { startDate: '2027-01-01', endDate: '2028-01-02' }],
    [
      'travelDaysExceedTrip',
      { startDate: '2027-03-01', endDate: '2027-03-02', travelOutDays: 2, travelBackDays: 1 },
    ],
  ])('a trip reports %s', (expectedCode, trip) => {
    expect(getErrorCode(tripSchema, trip)).toBe(expectedCode);
  });

  test('a range may have 366 days', () => {
    const trip = { startDate: '2027-01-01', endDate: '2028-01-01' };
    expect(tripSchema.safeParse(trip).success).toBe(true);
  });

  test('a trip may consist of travel days alone', () => {
    const dates = { startDate: '2027-03-01', endDate: '2027-03-02' };
    expect(tripSchema.safeParse({ ...dates, travelOutDays: 1, travelBackDays: 1 }).success).toBe(
      true
    );
  });
});
