/** The message of every issue that the field schemas report. Form fields translate it. */
export type InputErrorCode =
  | 'numberRequired'
  | 'numberInvalidCharacter'
  | 'numberMultipleSeparators'
  | 'numberTooManyDecimals'
  | 'numberOutOfRange'
  | 'numberNegative'
  | 'numberZero'
  | 'numberNotPositive'
  | 'numberNotHalfStep'
  | 'numberNotInteger'
  | 'accrualRateOutOfRange'
  | 'periodDaysOutOfRange'
  | 'closeDayOutOfRange'
  | 'patternDaysOutOfRange'
  | 'payslipFigureRequired'
  | 'dateInvalid'
  | 'dateOutOfRange'
  | 'endBeforeStart'
  | 'rangeTooLong'
  | 'travelDaysExceedTrip'
  | 'payslipDateInFuture'
  | 'openingSourceRequired'
  | 'countryRequired'
  | 'regionRequired'
  | 'timeZoneRequired'
  | 'textInvalidCharacter'
  | 'noteTooLong'
  | 'reasonRequired'
  | 'titleRequired'
  | 'titleTooLong'
  | 'emailRequired'
  | 'emailInvalid'
  | 'passwordRequired'
  | 'passwordTooShort'
  | 'passwordTooLong';

/** Returns the zod check options that report `code`, so that the compiler checks the code. */
export function withErrorCode(code: InputErrorCode): { error: InputErrorCode } {
  return { error: code };
}
