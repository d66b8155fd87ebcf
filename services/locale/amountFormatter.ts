import type { DeviceLocale } from './deviceLocale';

import { type Amount, DISPLAY_DECIMAL_COUNT, roundAmount, toDecimalString } from '~/domain/amounts';

export interface AmountFormatter {
  /** Two decimals: `20.50`, `−1,234.56`. */
  formatAmount(amount: Amount): string;
  /** Two decimals, always signed unless zero: `+11.00`. */
  formatChange(amount: Amount): string;
  /** Unrounded, without trailing zeros or grouping: `15.5`, `0.714286`. Suits a text field. */
  formatExact(amount: Amount): string;
}

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

export function createAmountFormatter({
  decimalSeparator,
  groupSeparator,
}: DeviceLocale): AmountFormatter {
  function formatRounded(amount: Amount, positiveSign: string): string {
    const rounded = roundAmount(amount, DISPLAY_DECIMAL_COUNT);
    const [integer = '', fraction = ''] = toDecimalString(Math.abs(rounded)).split('.');
    const digits =
      integer.replace(THOUSANDS_BOUNDARY, groupSeparator) +
      decimalSeparator +
      fraction.padEnd(DISPLAY_DECIMAL_COUNT, '0');
    if (rounded === 0) {
      return digits;
    }
    return (rounded < 0 ? MINUS_SIGN : positiveSign) + digits;
  }

  return {
    formatAmount: (amount) => formatRounded(amount, ''),
    formatChange: (amount) => formatRounded(amount, '+'),
    formatExact: (amount) =>
      toDecimalString(amount).replace('.', decimalSeparator).replace('-', MINUS_SIGN),
  };
}
