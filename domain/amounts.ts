/** A number of days as an integer count of millionths, so that sums are exact. */
export type Amount = number;

export const MAX_DECIMAL_COUNT = 6;
export const DISPLAY_DECIMAL_COUNT = 2;
export const ONE_DAY: Amount = 10 ** MAX_DECIMAL_COUNT;
export const HALF_DAY: Amount = ONE_DAY / 2;

/**
 * Converts a decimal string with up to 6 decimals. Within the stated limits the float error is far
 * below half a millionth, so the rounded result is exact.
 */
export function toAmount(decimalString: string): Amount {
  return removeNegativeZero(Math.round(Number(decimalString) * ONE_DAY));
}

/** Returns the unrounded value without an exponent or trailing zeros, such as `"-2.08"`. */
export function toDecimalString(amount: Amount): string {
  const sign = amount < 0 ? '-' : '';
  const magnitude = Math.abs(amount);
  const fraction = magnitude % ONE_DAY;
  const integerPart = (magnitude - fraction) / ONE_DAY;
  const decimals = String(fraction).padStart(MAX_DECIMAL_COUNT, '0').replace(/0+$/, '');
  return decimals === '' ? `${sign}${integerPart}` : `${sign}${integerPart}.${decimals}`;
}

/** Rounds to `decimalCount` decimals, half away from zero. The result is never `-0`. */
export function roundAmount(amount: Amount, decimalCount: number): Amount {
  const step = 10 ** (MAX_DECIMAL_COUNT - decimalCount);
  return removeNegativeZero(Math.sign(amount) * Math.round(Math.abs(amount) / step) * step);
}

/** Returns whether the amount still has a minus sign once it is rounded for display. */
export function isDisplayedNegative(amount: Amount): boolean {
  return roundAmount(amount, DISPLAY_DECIMAL_COUNT) < 0;
}

function removeNegativeZero(amount: Amount): Amount {
  return amount === 0 ? 0 : amount;
}
