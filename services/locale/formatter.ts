import { type AmountFormatter, createAmountFormatter } from './amountFormatter';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import type { DeviceLocale } from './deviceLocale';

export interface Formatter extends AmountFormatter, DateFormatter {
  locale: DeviceLocale;
}

/** Dates outside `currentYear` are formatted with their year. */
export function createFormatter(locale: DeviceLocale, currentYear: number): Formatter {
  return { locale, ...createAmountFormatter(locale), ...createDateFormatter(locale, currentYear) };
}
