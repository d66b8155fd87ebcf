import type { InputErrorCode } from './errorCodes';

import { MAX_DECIMAL_COUNT, toAmount, type Amount } from '~/domain/amounts';
import { MAX_AMOUNT } from '~/domain/limits';

export type AmountInputResult =
  { isValid: true; amount: Amount } | { isValid: false; errorCode: InputErrorCode };

/** Parses a typed number: a decimal point or comma, surrounding spaces, and `-` or `−`. */
export function parseAmountInput(text: string): AmountInputResult {
  // A phone set to an Arabic region shows stored amounts with U+066B as the decimal separator.
  const decimalString = text
    .trim()
    .replace(/^−/, '-')
    .replace(/[,\u066b]/g, '.');
  const errorCode = findSyntaxError(decimalString);
  if (errorCode) {
    return { isValid: false, errorCode };
  }
  const amount = toAmount(decimalString);
  return Math.abs(amount) > MAX_AMOUNT
    ? { isValid: false, errorCode: 'numberOutOfRange' }
    : { isValid: true, amount };
}

function findSyntaxError(decimalString: string): InputErrorCode | null {
  if (!/^-?[\d.]*$/.test(decimalString)) {
    return 'numberInvalidCharacter';
  }
  if (!/\d/.test(decimalString)) {
    return 'numberRequired';
  }
  const [, decimals = '', ...extraParts] = decimalString.split('.');
  if (extraParts.length > 0) {
    return 'numberMultipleSeparators';
  }
  return /[1-9]/.test(decimals.slice(MAX_DECIMAL_COUNT)) ? 'numberTooManyDecimals' : null;
}
